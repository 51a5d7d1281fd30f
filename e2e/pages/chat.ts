import { expect } from '@playwright/test';
import { App } from './app';

export class Chat extends App {
  get composer() {
    return this.field('Message');
  }

  get questions() {
    return this.page.getByTestId('question').filter({ visible: true });
  }

  /** The latest reply. The list reuses its rows, so the last in the page need not be the last in the thread. */
  get reply() {
    return this.page.getByTestId('latest reply').filter({ visible: true });
  }

  get cards() {
    return this.reply.getByTestId('card');
  }

  async send(text: string) {
    await this.composer.fill(text);
    await this.button('Send').click();
  }

  /** Sends a question, and waits for the whole reply. */
  async ask(text: string) {
    await this.composer.fill(text);
    await this.answerTo(() => this.button('Send').click());
  }

  /** Does something that asks a question, and waits for the whole reply. */
  async answerTo(action: () => Promise<unknown>) {
    const started = this.page.waitForResponse(
      (reply) => reply.request().method() === 'POST' && reply.url().endsWith('/messages'),
    );
    await action();
    await started;
    await expect(this.button('Copy reply', this.reply)).toBeAttached();
  }
}
