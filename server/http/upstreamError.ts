/** An outside service's error reply. The log omits messages, so the status also goes in `code`. */
export function createUpstreamError(serviceName: string, statusCode: number): Error {
  const error = new Error(`${serviceName} answered with status ${statusCode}`);
  return Object.assign(error, { code: `HTTP_${statusCode}` });
}
