import { text } from 'node:stream/consumers';
import { authRoutes, createApi } from '@stepwell/domain';
import { SMTPServer } from 'smtp-server';
import { Mailbox } from './mailbox.ts';
import { findFreePort } from './serverProcess.ts';

/** A real SMTP server on loopback. It can be stopped, and started again on the same port. */
export async function startSmtpServer() {
  const port = await findFreePort();
  const mailbox = new Mailbox();
  let server;

  async function storeMail(stream, { envelope }, done) {
    const [headers, ...body] = (await text(stream)).split('\r\n\r\n');
    await mailbox.send({
      to: envelope.rcptTo[0].address,
      subject: /^Subject: (.*)$/m.exec(headers)[1],
      text: body.join('\n\n'),
    });
    done();
  }
  function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: storeMail,
    });
    // A client that is killed in mid-session resets its connection.
    server.on('error', () => undefined);
    return new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
  }
  const stop = () => new Promise(resolve => server.close(resolve));

  await start();
  return { url: `smtp://127.0.0.1:${port}`, mailbox, start, stop };
}

/** Signs in over HTTP with the code that arrives in `mailbox`. */
export async function signInByMail({ transport }, mailbox, email) {
  const publicApi = createApi(transport);
  await publicApi(authRoutes.requestCode, { body: { email } });
  const account = await publicApi(authRoutes.verifyCode, {
    body: { email, code: mailbox.codeFor(email) },
  });
  return { ...account, id: account.userId, api: createApi(transport, account.token) };
}
