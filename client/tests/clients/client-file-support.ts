import axios, { AxiosError } from 'axios';

import type { ClientFileTab } from '@/app/clients/clients-routes';
import type { BlankForm, ClientInput, ServiceInput } from '@/services/api/generated/api';
import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
  renderApp,
} from '@/tests/support';

import type { DevServer } from '../../../dev/test-server';

/** Makes the app's next POST to `path` time out after the server has processed it. */
export function dropNextResponse(path: string): void {
  const interceptorId = axios.interceptors.response.use((response) => {
    if (response.config.method !== 'post' || response.config.url !== path) return response;
    axios.interceptors.response.eject(interceptorId);
    throw new AxiosError(`dropped the response of POST ${path}`, AxiosError.ETIMEDOUT);
  });
}

/** Creates a business with one client, Noa Cohen, and returns the helpers that act on her file. */
export async function createClientFixture(server: DevServer, input: Partial<ClientInput> = {}) {
  const owner = await createTestBusiness(server);
  const client = await createTestClient(owner, input);
  const clientId = client.id;
  const path = `/clients/${clientId}`;
  const getFileRoute = (tab?: ClientFileTab) => ({
    name: 'ClientFile' as const,
    params: { clientId, tab },
  });

  return {
    owner,
    client,
    path,
    getFileRoute,
    openFile: (tab?: ClientFileTab) => renderApp({ server, user: owner, route: getFileRoute(tab) }),
    bookToday: async (serviceInput: Partial<ServiceInput> = {}) => {
      const { id: serviceId } = await createTestService(owner, serviceInput);
      return createTestAppointment(owner, {
        clientId,
        serviceId,
        startsAt: '2027-01-12T14:00:00+02:00',
      });
    },
    signAllergyForm: async () => {
      const { templateVersion, questions } = await owner.get<BlankForm>('/blank-form?language=en');
      const answers = questions.map(({ id }) => ({
        questionId: id,
        isYes: id === 'allergy',
        details: 'PPD',
      }));
      await owner.post(`${path}/forms?language=en`, {
        templateVersion,
        answers,
        signature: { typedName: client.name },
      });
    },
  };
}
