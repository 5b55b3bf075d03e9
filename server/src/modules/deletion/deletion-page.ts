import type { Context } from '../../context.js';
import { ApiError, parseInput, type ErrorCode } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { credentialsSchema, emailSchema } from '../auth/auth.schemas.js';
import { sendSignInCode } from '../auth/sign-in-code.service.js';
import { html, type Html } from '../legal/html.js';
import { renderLegalPage } from '../legal/legal-page.js';
import { deleteAccountByCode } from './deletion.service.js';

const problemsByCode: Partial<Record<ErrorCode, string>> = {
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exhausted: 'Too many wrong codes. Ask for a new one.',
  rate_limited: `You can ask for ${limits.signInCodesPerAddressPerHour} codes an hour. Try again within the hour.`,
};

/** Rethrows an outage or an unexpected error, which `renderErrorPage` then reports. */
function describeProblem(error: unknown, invalidInputProblem: string): string {
  if (!(error instanceof ApiError)) throw error;
  return problemsByCode[error.code] ?? invalidInputProblem;
}

function renderProblem(problem?: string): Html | undefined {
  return problem ? html`<p role="alert">${problem}</p>` : undefined;
}

function renderPage(context: Context, content: Html): string {
  return renderLegalPage(context.settings, 'delete-account', content);
}

export function renderEmailStep(context: Context, email = '', problem?: string): string {
  return renderPage(
    context,
    html`<form method="post" action="/legal/delete-account/code">
      <p>You don’t need the app. We’ll email you a code to check that it’s you.</p>
      <label for="email">Email address</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
      ${renderProblem(problem)}
      <button>Email me a code</button>
    </form>`,
  );
}

/** For an error outside the steps: the limit per IP address, a malformed form or an outage. */
export function renderErrorPage(context: Context, { code, details }: ApiError): string {
  const problem =
    code === 'rate_limited'
      ? `Your network has used its ${details?.limit} tries for this hour. Try again within the hour.`
      : 'We couldn’t do that just now. Try again in a few minutes.';
  return renderEmailStep(context, '', problem);
}

function renderCodeStep(context: Context, email: string, problem?: string): string {
  return renderPage(
    context,
    html`<form method="post" action="/legal/delete-account">
      <p>We sent a code to <strong>${email}</strong>. Deleting can’t be undone.</p>
      <input name="email" type="hidden" value="${email}" />
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      ${renderProblem(problem)}
      <button class="destructive">Delete my account</button>
      <a href="/legal/delete-account">Ask for a new code</a>
    </form>`,
  );
}

export async function submitEmailStep(context: Context, typedEmail: string): Promise<string> {
  try {
    const email = parseInput(emailSchema, typedEmail);
    await sendSignInCode(context, email);
    return renderCodeStep(context, email);
  } catch (error) {
    const problem = describeProblem(error, 'Enter an address such as name@example.com.');
    return renderEmailStep(context, typedEmail, problem);
  }
}

export async function submitCodeStep(
  context: Context,
  form: { email: string; code: string },
): Promise<string> {
  try {
    await deleteAccountByCode(context, parseInput(credentialsSchema, form));
    return renderPage(
      context,
      html`<strong role="status">Done. If this address had an account, it is now deleted.</strong>`,
    );
  } catch (error) {
    const problem = describeProblem(error, `Enter the ${limits.signInCodeLength}-digit code.`);
    return renderCodeStep(context, form.email, problem);
  }
}
