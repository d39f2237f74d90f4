// An SMTP server on a free loopback port. Prints the port, then each message as one JSON line.
const { text } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

const receiver = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  async onData(stream, _session, acknowledge) {
    console.log(JSON.stringify(await text(stream)));
    acknowledge();
  },
});

receiver.listen(0, '127.0.0.1', () =>
  console.log(receiver.server.address().port),
);
