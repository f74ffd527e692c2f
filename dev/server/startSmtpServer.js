import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps what it receives in `emails`, newest first. */
export async function startSmtpServer() {
  const emails = [];

  async function storeEmail(stream, envelope) {
    const { subject, text, html } = await simpleParser(stream);
    emails.unshift({ to: envelope.rcptTo[0].address, subject, text, html });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      storeEmail(stream, envelope).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    emails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
