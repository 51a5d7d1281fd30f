import { App } from './app';

export class Home extends App {
  get conversations() {
    return this.page.getByTestId('conversation').filter({ visible: true });
  }

  conversation(title: string) {
    return this.conversations.filter({ hasText: title });
  }

  get quickActions() {
    return this.page.getByRole('group', { name: 'Quick actions' }).getByRole('button');
  }

  folderChip(name: string) {
    return this.page.getByRole('main').getByRole('radio', { name, exact: true });
  }

  async act(title: string, action: 'Move' | 'Rename' | 'Delete') {
    await this.button(`Actions for ${title}`).click();
    await this.button(action, this.dialog).click();
  }

  async swipe(title: string) {
    const row = this.conversation(title);
    await row.hover();
    await this.page.mouse.down();
    const { x = 0, y = 0, height = 0 } = (await row.boundingBox()) ?? {};
    await this.page.mouse.move(x, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }
}
