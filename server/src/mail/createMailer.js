import nodemailer from 'nodemailer';
import { isLoopbackHost } from '../security/loopback.js';

// Below the clients' 15 s timeout, so a request that waits for delivery still gets its response.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom, logger }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      requireTLS: !isLoopbackHost(new URL(smtpUrl).hostname),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  const pendingDeliveries = new Set();

  async function deliverMessage(message) {
    try {
      await transport.sendMail(message);
      return true;
    } catch ({ code, command, responseCode }) {
      // The error's message can quote the recipient, so it stays out of the log.
      logger.error({ code, command, responseCode }, 'SMTP delivery failed');
      return false;
    }
  }

  return {
    /** Resolves to whether SMTP accepted `message`. It never rejects, so callers need not wait. */
    send(message) {
      const delivery = deliverMessage(message).finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
      return delivery;
    },

    /** Waits for the deliveries in progress. */
    flush: () => Promise.all(pendingDeliveries),
  };
}
