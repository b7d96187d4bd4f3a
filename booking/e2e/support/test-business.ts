import type { Language } from '@kavua/common/language';

import type {
  Appointment,
  Calendar,
  Client,
  ClientFile,
  ClientInput,
  MessageType,
  NewAppointmentInput,
  Payment,
  PaymentSettings,
  SignedForm,
  SignedFormPage,
  Waitlist,
  WaitlistEntry,
} from '@/api/generated/schema';

import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
  createTestStaff,
  type TestOwner,
} from '../../../dev/test-api';
import type { DevServer } from '../../../dev/test-server';
import {
  createPaymentDetails,
  sampleNames,
  sampleServices,
  stylistHaircutAgorot,
  type ServiceKey,
} from './sample-data';

/** Tests book this date, two days ahead, at 10:00 unless they say otherwise. */
export const thursday = '2027-01-14';

type AppointmentOptions = Partial<Omit<NewAppointmentInput, 'items'>> & { service?: ServiceKey };

let nextPhoneSuffix = 456_700;

/** Returns a phone that no earlier message in the worker's outbox was sent to. */
export function createPhone(): string {
  return `+972523${nextPhoneSuffix++}`;
}

/** A business with the sample services, and API helpers that act as its owner. */
export class TestBusiness {
  /** The E.164 phone of the client who uses the page. */
  readonly clientPhone = createPhone();
  readonly serviceIds: Partial<Record<ServiceKey, string>> = {};

  private constructor(
    readonly server: DevServer,
    readonly owner: TestOwner,
  ) {}

  static async create(server: DevServer, language: Language): Promise<TestBusiness> {
    const names = sampleNames[language];
    const profile = { name: names.business, address: names.address, language };
    const owner = await createTestBusiness(server, { ...profile, ownerName: names.owner });
    const stylist = await createTestStaff(owner, { name: names.stylist });
    const business = new TestBusiness(server, owner);
    for (const key of Object.keys(sampleServices) as ServiceKey[]) {
      const terms = sampleServices[key];
      const staff =
        key === 'haircut' ? [{ staffId: stylist.id, priceAgorot: stylistHaircutAgorot }] : [];
      const input = { ...terms, name: names[key], category: names[terms.category], staff };
      business.serviceIds[key] = (await createTestService(owner, input)).id;
    }
    return business;
  }

  get language(): Language {
    return this.owner.business.profile.language;
  }

  async addPaymentDetails(): Promise<void> {
    const settings = await this.owner.get<PaymentSettings>('/payment-settings');
    await this.owner.put('/payment-settings', {
      ...settings,
      paymentDetails: createPaymentDetails(this.language),
    });
  }

  /** Creates a client, by default the one who uses the page. */
  createClient(input: Partial<ClientInput> = {}): Promise<Client> {
    const { language, clientPhone } = this;
    return createTestClient(this.owner, {
      name: sampleNames[language].client,
      phone: clientPhone,
      language,
      ...input,
    });
  }

  /** Books the owner, by default for a haircut and for the client who uses the page. */
  async createAppointment({
    service = 'haircut',
    ...input
  }: AppointmentOptions = {}): Promise<Appointment> {
    return createTestAppointment(this.owner, {
      serviceId: this.serviceIds[service]!,
      clientId: input.clientId ?? (await this.createClient()).id,
      startsAt: `${thursday}T10:00:00+02:00`,
      ...input,
    });
  }

  async bookOtherClient(options: AppointmentOptions = {}): Promise<Appointment> {
    const client = await this.createClient({ name: 'Other Client', phone: createPhone() });
    return this.createAppointment({ ...options, clientId: client.id });
  }

  async cancelAppointment(
    { id }: Appointment,
    reason: 'client' | 'business' = 'client',
  ): Promise<void> {
    await this.owner.post(`/appointments/${id}/cancellation`, { reason, scope: 'single' });
  }

  recordDeposit({ id }: Appointment): Promise<Payment> {
    return this.owner.post(`/appointments/${id}/deposit`, {
      method: 'bit',
      amountAgorot: sampleServices.highlights.depositAgorot,
    });
  }

  /** Charges ₪200 less 10% by Bit, and sends the receipt. */
  async createSale(): Promise<Payment> {
    const line = {
      kind: 'service',
      itemId: this.serviceIds.haircut,
      quantity: 1,
      unitPriceAgorot: 200_00,
    };
    const { id: clientId } = await this.createClient();
    return this.owner.post('/sales', {
      draft: { clientId, lines: [line], discount: { type: 'percent', value: 10 } },
      tenders: [{ method: 'bit', amountAgorot: 180_00 }],
      sendReceipt: true,
    });
  }

  async addToWaitlist(client: Client, service: ServiceKey = 'haircut'): Promise<void> {
    const request = { serviceId: this.serviceIds[service], dateFrom: thursday, dateTo: thursday };
    await this.owner.post('/waitlist', { clientId: client.id, request });
  }

  /** Frees Thursday at 10:00 while the client who uses the page waits for it. */
  async sendOffer(service: ServiceKey = 'haircut'): Promise<void> {
    const appointment = await this.bookOtherClient({ service });
    await this.addToWaitlist(await this.createClient(), service);
    await this.cancelAppointment(appointment);
  }

  async sendFormRequest(): Promise<Client> {
    const client = await this.createClient();
    await this.owner.post(`/clients/${client.id}/form-request`);
    return client;
  }

  async sendBirthdayGreeting(): Promise<Client> {
    const client = await this.createClient({ birthday: '1990-01-13', marketingOptIn: true });
    await this.server.setClock('2027-01-13T09:00:00+02:00');
    return client;
  }

  async blockClient({ id }: Client): Promise<void> {
    await this.owner.put(`/clients/${id}/block`, { isBlocked: true });
  }

  /** Returns Thursday's appointments as the owner's calendar shows them. */
  async listAppointments(): Promise<Appointment[]> {
    return (await this.owner.get<Calendar>(`/calendar?from=${thursday}&to=${thursday}`))
      .appointments;
  }

  async getClient(clientId: string): Promise<Client> {
    return (await this.owner.get<ClientFile>(`/clients/${clientId}`)).client;
  }

  async listSignedForms(clientId: string): Promise<SignedForm[]> {
    return (await this.owner.get<SignedFormPage>(`/clients/${clientId}/forms`)).forms;
  }

  async listWaitlistEntries(): Promise<WaitlistEntry[]> {
    return (await this.owner.get<Waitlist>('/waitlist')).entries;
  }

  /** Returns the short link in the latest message of `type`. */
  async waitForLink(type: MessageType, phone = this.clientPhone): Promise<string> {
    const { body } = await this.server.waitForMessage(
      (message) => message.to === phone && message.type === type,
    );
    return /\/m\/[\w-]+/.exec(body)![0];
  }
}
