import type { Language } from '@kavua/common/language';
import { expect, type Locator, type Page } from '@playwright/test';

import type { MessageType } from '@/api/generated/schema';
import * as enDeferred from '@/i18n/en/deferred';
import * as enInitial from '@/i18n/en/initial';
import * as heDeferred from '@/i18n/he/deferred';
import * as heInitial from '@/i18n/he/initial';

import { sampleNames, type ServiceKey } from './sample-data';
import type { TestBusiness } from './test-business';

const textsByLanguage = {
  en: { ...enInitial, ...enDeferred },
  he: { ...heInitial, ...heDeferred },
};

/** Page object for the booking and link pages, in either language. */
export class BookingPage {
  readonly texts;
  readonly names;

  constructor(
    private readonly page: Page,
    private readonly business: TestBusiness,
    language: Language,
  ) {
    this.texts = textsByLanguage[language];
    this.names = sampleNames[language];
  }

  getHeading(): Locator {
    return this.page.getByRole('heading', { level: 1 });
  }

  getRadio(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name });
  }

  getButton(name: string): Locator {
    return this.page
      .getByRole('button', { name, exact: true })
      .or(this.page.getByRole('link', { name, exact: true }));
  }

  clickButton(name: string): Promise<void> {
    return this.getButton(name).click();
  }

  async openServices(): Promise<void> {
    await this.page.goto(`/book/${this.business.owner.business.profile.slug}`);
  }

  async openLink(messageType: MessageType, phone?: string): Promise<void> {
    await this.page.goto(await this.business.waitForLink(messageType, phone));
  }

  async goToTimes(...services: ServiceKey[]): Promise<void> {
    await this.openServices();
    for (const service of services)
      await this.page.getByRole('checkbox', { name: this.names[service] }).check();
    await this.clickButton(this.texts.services.chooseTime);
  }

  /** Chooses Thursday at `time`. */
  async chooseSlot(time = '10:00'): Promise<void> {
    await this.getRadio(/ 14\b/).check();
    await this.getRadio(time).check();
  }

  /** Chooses `service` with the owner, on Thursday at `time`. */
  async goToDetails(service: ServiceKey = 'haircut', time?: string): Promise<void> {
    await this.goToTimes(service);
    await this.getRadio(this.names.owner).check();
    await this.chooseSlot(time);
    await this.clickButton(this.texts.common.continue);
  }

  async fillDetails(name = this.names.client): Promise<void> {
    await this.page.getByLabel(this.texts.details.name).fill(name);
    await this.fillPhone();
  }

  fillPhone(phone = this.business.clientPhone.replace('+97252', '052-')): Promise<void> {
    return this.page.getByLabel(this.texts.details.phone).fill(phone);
  }

  /** Returns the code that the client's phone received. */
  async requestCode(): Promise<string> {
    await this.clickButton(this.texts.details.sendCode);
    return this.waitForCode();
  }

  waitForCode(): Promise<string> {
    return this.business.server.waitForCode(this.business.clientPhone);
  }

  fillCode(code: string): Promise<void> {
    return this.page.getByLabel(this.texts.code.label).fill(code);
  }

  async fillWrongCode(): Promise<void> {
    await this.fillCode((await this.requestCode()) === '123456' ? '654321' : '123456');
  }

  async verifyPhone(): Promise<void> {
    await this.fillCode(await this.requestCode());
    await expect(this.page).not.toHaveURL(/\/code$/);
  }

  async goToReview(
    service?: ServiceKey,
    { time, name }: { time?: string; name?: string } = {},
  ): Promise<void> {
    await this.goToDetails(service, time);
    await this.fillDetails(name);
    await this.verifyPhone();
    await this.waitUntilLoaded();
  }

  async bookService(service?: ServiceKey): Promise<void> {
    await this.goToReview(service);
    await this.confirmBooking();
  }

  async confirmBooking(): Promise<void> {
    await this.clickButton(this.texts.review.booking.action);
    await this.page.waitForURL(/\/booked$/);
  }

  async goToHealthForm(): Promise<void> {
    await this.goToReview('rootColor');
    await this.clickButton(this.texts.common.continue);
  }

  /** Answers the first question with Yes and "PPD", and the others with No. */
  async answerQuestions(): Promise<void> {
    const { yes, no, details } = this.texts.form;
    await this.getRadio(yes).first().check();
    await this.page.getByLabel(details).fill('PPD');
    for (const radio of (await this.getRadio(no).all()).slice(1)) await radio.check();
  }

  async drawSignature(): Promise<void> {
    const canvas = this.page.getByRole('img', { name: this.texts.form.signatureArea });
    await canvas.hover({ position: { x: 40, y: 100 } });
    const { x, y } = (await canvas.boundingBox())!;
    await this.page.mouse.down();
    for (const [offsetX, offsetY] of [
      [60, 30],
      [80, 100],
      [100, 40],
      [115, 90],
      [140, 65],
      [160, 90],
      [230, 70],
    ] as const) {
      await this.page.mouse.move(x + offsetX, y + offsetY);
    }
    await this.page.mouse.up();
  }

  async fillHealthForm(): Promise<void> {
    await this.answerQuestions();
    await this.drawSignature();
  }

  /** Opens the waitlist's step for a haircut on Thursday. */
  async goToWaitlist(): Promise<void> {
    await this.goToTimes('haircut');
    await this.getRadio(/ 14\b/).check();
    await this.clickButton(this.texts.waitlist.join);
  }

  async goToWaitlistReview(): Promise<void> {
    await this.page.getByRole('link', { name: this.texts.common.continue }).click();
    await this.fillDetails();
    await this.verifyPhone();
  }

  async joinWaitlist(): Promise<void> {
    await this.goToWaitlistReview();
    await this.clickButton(this.texts.review.waitlist.action);
    await this.page.waitForURL(/\/joined$/);
  }

  async verifyBeforeChoosing(): Promise<void> {
    await this.openServices();
    await this.clickButton(this.texts.services.rebooking.prompt);
    await this.fillPhone();
    await this.verifyPhone();
  }

  /** Advances the installed `page.clock` repeatedly, because a poll in flight can return stale data. */
  async expectVisibleAfterPolling(locator: Locator): Promise<void> {
    await expect(async () => {
      await this.page.clock.fastForward('00:10');
      await expect(locator).toBeVisible({ timeout: 3000 });
    }).toPass({ timeout: 30_000 });
  }

  async waitUntilLoaded(): Promise<void> {
    await expect(this.page.locator('h1')).toBeVisible();
    await expect(this.page.locator('[aria-busy=true]')).toHaveCount(0);
  }
}
