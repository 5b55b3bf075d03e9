import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTP server that keeps each mail, and stops it when the test ends. */
export async function startSmtpServer() {
  const mails: { recipient: string; source: string }[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      mails.push({ recipient: envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, mails };
}

export function extractCode(mail: { source: string }) {
  return mail.source.match(/code is (\d{6})/)[1];
}
