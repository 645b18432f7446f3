import { renderHtmlDocument } from '../print/htmlDocument';
import { createGradedPage } from '../print/testPages';
import { ApiError } from './api/apiError';

// The native renderer has no timeout, and never settles if its web view is terminated.
const PDF_TIMEOUT_MS = 30_000;

function createPrintablePage(printer, summary) {
  return new Promise((resolve, reject) => {
    const handleFailure = () => reject(new ApiError('pdf_failed'));
    const timer = setTimeout(handleFailure, PDF_TIMEOUT_MS);
    printer
      .createPdfFile(renderHtmlDocument([createGradedPage(summary)]))
      .then(resolve, handleFailure)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Makes one attempt to hand an OutboxEmail to the server. Resolves to `{ emailId }`.
 *
 * @param options.isRemoved Checked before each request, so that deleted results are not sent.
 */
export async function submitMessage({ api, printer }, { token, message, isRemoved }) {
  const { to, note, summary, hasAttachment, idempotencyKey } = message;

  function throwIfRemoved() {
    if (isRemoved()) {
      throw new ApiError('message_removed');
    }
  }

  async function uploadPrintablePage() {
    try {
      const file = await createPrintablePage(printer, summary);
      throwIfRemoved();
      return await api.uploadAttachment(token, file);
    } finally {
      printer.deletePdfFiles();
    }
  }

  const { attachmentId } = hasAttachment ? await uploadPrintablePage() : {};
  throwIfRemoved();
  return api.sendEmail(token, { to, note, summary, attachmentId }, idempotencyKey);
}
