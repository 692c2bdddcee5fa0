/** The server's limit for a chat message, an order and a consultation. */
export const MAX_ATTACHMENT_COUNT = 5
