import type { ErrorCode } from '@hanken/contract';
import { escape } from 'es-toolkit';
import type { Language } from '../common/caller.decorator';
import { DELETION_WORDS } from './deletion-words';

interface PageState {
  step: 'email' | 'code' | 'done';
  language: Language;
  email?: string;
  error?: ErrorCode;
}

const COMPLAINTS: Partial<Record<ErrorCode, 'badEmail' | 'badCode' | 'oldCode' | 'tooMany'>> = {
  invalid_email: 'badEmail',
  invalid_request: 'badCode',
  wrong_code: 'badCode',
  expired_code: 'oldCode',
  too_many_codes: 'tooMany',
  too_many_requests: 'tooMany',
};

const STYLE = `
  * { box-sizing: border-box; margin: 0 }
  body { min-height: 100vh; display: grid; place-items: center; padding: 20px; background: #000;
    font: 16px/1.6 system-ui, sans-serif }
  main { width: 100%; max-width: 420px; border-radius: 24px; background: #fff; color: #111827;
    overflow-wrap: anywhere }
  header, section { display: grid; gap: 12px; padding: 28px 24px }
  section { position: relative; border-top: 2px dashed #d1d5db }
  section::before, section::after { content: ''; position: absolute; top: -13px; left: -12px;
    width: 24px; height: 24px; border-radius: 50%; background: #000 }
  section::after { left: auto; right: -12px }
  small { font-size: 12px; font-weight: 700; letter-spacing: 1px }
  h1 { font-size: 28px; line-height: 1.2 }
  p, small { color: #5b6472 }
  b, a { color: #111827 }
  form { display: grid; gap: 12px }
  label, button { font-weight: 700 }
  input, button { width: 100%; min-height: 55px; padding: 0 16px; border-radius: 12px;
    font-family: inherit; font-size: 18px }
  input { border: 1px solid #5b6472; background: #f3f4f6 }
  button { border: 0; background: #000; color: #fff; cursor: pointer }
  button:active { opacity: 0.7 }
  a { padding: 10px; text-align: center }
  .danger { background: #c81e1e }
  [role='alert'] { color: #c81e1e }`;

/** The page runs no script, and posts to its own address, so it works below any path prefix. */
export function deletionPage({ step, language, email = '', error }: PageState): string {
  const words = DELETION_WORDS[language];
  const address = escape(email);
  const alert = error ? `<p role="alert">${words[COMPLAINTS[error] ?? 'failed']}</p>` : '';
  const title = step === 'done' ? words.doneTitle : words.title;
  const stubs = {
    email: `<form method="post">
      <label for="email">${words.email}</label>
      <input id="email" name="email" inputmode="email" autocomplete="email" value="${address}" required>
      ${alert}<button>${words.send}</button></form><p>${words.kept}</p>`,
    code: `<p>${words.sent(`<b>${address}</b>`)}</p><form method="post">
      <input type="hidden" name="email" value="${address}">
      <label for="code">${words.code}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
      ${alert}<button class="danger">${words.confirm}</button></form><a href="">${words.again}</a>`,
    done: `<p>${words.kept}</p>`,
  };
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Hanken</title>
<style>${STYLE}</style>
<main>
  <header><small>HANKEN</small><h1>${title}</h1>
    <p>${step === 'done' ? words.done(`<b>${address}</b>`) : words.what}</p></header>
  <section>${stubs[step]}</section>
</main>
</html>`;
}
