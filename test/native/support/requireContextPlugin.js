/** A Babel plugin that gives Jest Metro's `require.context(directory)`. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get("callee").matchesPattern("require.context")) return;
      const helperPath = types.stringLiteral(require.resolve("./requireContext.ts"));
      call.replaceWith(
        template.expression
          .ast`require(${helperPath}).createRequireContext(__dirname, ${call.node.arguments[0]})`,
      );
    },
  },
});
