import escapeHtml from "escape-html";
import type { Dependencies } from "../dependencies";
import type { HttpServer } from "../http/httpServer";
import { PUBLIC_ROUTE } from "../sessions/authentication";
import { LEGAL_PAGES, type LegalPage, type Operator } from "./legalPages";

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const STYLES = `
  body { max-width: 40rem; margin: 0 auto; padding: 1.5rem; background: #0c0a09; color: #fafaf9;
    font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  h2 { margin: 2rem 0 0; font-size: 1.0625rem; }
  p { margin: 0.25rem 0; color: #a8a29e; }
  a { color: #f59e0b; }
  nav a { display: inline-block; padding: 0.75rem 1rem 0.75rem 0; }`;

function renderPage({ title, sections }: LegalPage, operator: Operator): string {
  const email = escapeHtml(operator.email);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Wheypoint</title>
<style>${STYLES}</style>
<header><strong>Wheypoint</strong></header>
<main>
<h1>${title}</h1>
${sections.map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`).join("\n")}
<h2>Who runs Wheypoint</h2>
<p>${escapeHtml(operator.name)}, ${escapeHtml(operator.postalAddress)}</p>
<p><a href="mailto:${email}">${email}</a></p>
</main>
<nav>${LEGAL_PAGES.map((page) => `<a href="${page.url}">${page.title}</a>`).join("")}</nav>
</html>`;
}

export function registerLegalRoutes(server: HttpServer, { operator }: Dependencies): void {
  for (const page of LEGAL_PAGES) {
    const html = renderPage(page, operator);
    server.get(page.url, { config: PUBLIC_ROUTE }, (_request, reply) =>
      reply
        .type("text/html; charset=utf-8")
        .header("content-security-policy", CONTENT_SECURITY_POLICY)
        .send(html),
    );
  }
}
