import type { Locator, Page } from '@playwright/test';

/** What every screen has. Screens under the top one stay in the page, so only what is visible counts. */
export class App {
  constructor(protected readonly page: Page) {}

  button(name: string | RegExp, within: Page | Locator = this.page) {
    return within.getByRole('button', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(name: string) {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A settings row, by its label. */
  row(label: string) {
    return this.page.getByRole('button').filter({ has: this.page.getByText(label, { exact: true }) });
  }

  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  get listings() {
    return this.page.getByTestId('listing').filter({ visible: true });
  }

  back() {
    return this.button('Back').click();
  }

  /** From Home, on a phone. */
  async goTo(destination: 'New chat' | 'My listings' | 'Folders' | 'Settings') {
    await this.button('Menu').click();
    await this.button(destination, this.page.getByRole('navigation')).click();
  }

  /** Fills the open dialog's one field, and saves. */
  async saveInDialog(text: string) {
    await this.dialog.getByRole('textbox').fill(text);
    await this.button('Save', this.dialog).click();
  }
}
