/** What a handler returns to answer with a file: its `name` (which gives the type) and either a `body` or a `path`. */
export class Download {
  constructor({ name, body, path }) {
    Object.assign(this, { name, body, path });
  }

  sendTo(response) {
    const name = this.name.replace(/[\\/:*?"<>|\p{Cc}]+/gu, '-').toWellFormed();
    if (this.path) response.attachment(name).sendFile(this.path, { dotfiles: 'allow', cacheControl: false });
    else response.attachment(name).send(Buffer.from(this.body));
  }
}
