import { renderHtmlDocument } from '../print/htmlDocument';
import { createGradedPage } from '../print/testPages';
import { ApiError } from './api/apiError';

async function uploadPrintablePage({ api, printer }, token, summary) {
  try {
    const file = await printer
      .createPdfFile(renderHtmlDocument([createGradedPage(summary)]))
      .catch(() => Promise.reject(new ApiError('pdf_failed')));
    return await api.uploadAttachment(token, file);
  } finally {
    printer.deletePdfFiles();
  }
}

/** Makes one attempt to hand an OutboxEmail to the server. Resolves to `{ emailId }`. */
export async function submitMessage(services, token, message) {
  const { to, note, summary, hasAttachment, idempotencyKey } = message;
  const { attachmentId } = hasAttachment ? await uploadPrintablePage(services, token, summary) : {};
  return services.api.sendEmail(token, { to, note, summary, attachmentId }, idempotencyKey);
}
