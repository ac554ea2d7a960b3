/** An HTTP status, and a sentence for API and command-line users. The app translates by code. */
export type ErrorTable = Record<string, readonly [status: number, message: string]>;

export const coreErrors = {
  bad_request: [400, 'The request could not be read.'],
  idempotency_key_needed: [400, 'This call needs an Idempotency-Key header of at most 200 characters.'],
  unauthenticated: [401, 'Sign in again.'],
  forbidden: [403, 'Your role does not allow this.'],
  feature_off: [403, 'This feature is not available for your account.'],
  not_author: [403, 'Only the author or an admin can change this record.'],
  not_found: [404, 'Not found.'],
  wrong_status: [409, 'This step is not possible in the current status.'],
  idempotency_key_reused: [409, 'This Idempotency-Key was used for a different request.'],
  too_large: [413, 'The request is larger than the limit.'],
  too_many_pixels: [413, 'The image is larger than 50 megapixels.'],
  pdf_too_heavy: [413, 'The PDF takes too much time or memory to read. Split it, or print it to a new PDF.'],
  pdf_unpacks_too_large: [413, 'The PDF unpacks to more than 100 MB. Print it to a new PDF.'],
  invalid_input: [422, 'The input is not valid.'],
  not_an_image: [422, 'The file is not a JPEG, PNG or WebP image.'],
  damaged_image: [422, 'The image is damaged or incomplete.'],
  not_a_pdf: [422, 'The file is not a PDF, or it is damaged.'],
  app_outdated: [426, 'This version of the app is no longer served. Update the app.'],
  too_many_changes: [429, 'One account can do this 100 times a day. Try again tomorrow.'],
  too_many_files: [429, 'Too many of your files are under way. Try again once they are done.'],
  server_busy: [429, 'Too many files are waiting for the server. Try again in a minute.'],
  server_error: [500, 'The server failed. Try again.'],
  unavailable: [503, 'The database is unreachable. Try again shortly.'],
} as const satisfies ErrorTable;
