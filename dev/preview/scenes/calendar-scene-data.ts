import { staffColors } from '@kavua/common/design-tokens';
import { shiftDate, toInstant } from '@kavua/common/local-date';
import type { Session } from '@/services/api/generated/api';

import { createTestClient, createTestService, createTestStaff } from '../../test-api';
import type { SceneContext } from '../screenshots/scene';

const names = {
  en: {
    staff: 'Yossi,Maya,Eli,Tal,Noam,Orly,Rina,Gal,Ben,Liat,Sapir',
    clients: 'Noa Cohen,Avi Peretz,Shira Levi,Omer Katz,Alexandra Rosenblum,Roni Gal,Eitan Mor',
    services: 'Brow tint,Beard trim,Blow-dry,Cut & style,Gel manicure',
  },
  he: {
    staff: 'יוסי,מאיה,אלי,טל,נועם,אורלי,רינה,גל,בן,ליאת,ספיר',
    clients: 'נועה כהן,אבי פרץ,שירה לוי,עומר כץ,אלכסנדרה רוזנבלום,רוני גל,איתן מור',
    services: 'צביעת גבות,סידור זקן,פן,תספורת ופן,לק ג׳ל',
  },
};

const serviceDurations = [15, 30, 45, 60, 75];
const weekStart = '2027-01-10';

/** Gives an empty business `staffCount` members, and books each of them on `weekdays` of this week. */
export async function fillCalendar(
  { api, language }: SceneContext,
  staffCount: number,
  weekdays: number[],
): Promise<void> {
  const { staff, clients, services } = names[language];
  const { membership } = await api.get<Required<Session>>('/session');
  const staffIds = [membership.staffId];
  for (const name of staff.split(',').slice(0, staffCount - 1)) {
    const color = staffColors[staffIds.length % staffColors.length];
    staffIds.push((await createTestStaff(api, { name, color })).id);
  }
  const createdClients = await Promise.all(
    clients.split(',').map((name) => createTestClient(api, { name, phone: undefined })),
  );
  const createdServices = await Promise.all(
    services.split(',').map((name, index) =>
      createTestService(api, {
        name,
        durationMinutes: serviceDurations[index],
        bufferMinutes: index === 3 ? 15 : 0,
      }),
    ),
  );

  for (const weekday of weekdays) {
    for (const [staffIndex, staffId] of staffIds.entries()) {
      const date = shiftDate(weekStart, weekday);
      let minute = 9 * 60 + ((staffIndex + weekday) % 3) * 15;
      for (let index = staffIndex * 3 + weekday; minute < 15 * 60; index++) {
        const service = createdServices[index % createdServices.length];
        await api.post('/appointments', {
          clientId: createdClients[index % createdClients.length].id,
          startsAt: toInstant({ date, minute }, 'Asia/Jerusalem'),
          items: [{ serviceId: service.id, staffId }],
          allowOutsideHours: true,
        });
        minute += service.durationMinutes + service.bufferMinutes + (index % 3 === 0 ? 45 : 0);
      }
    }
  }
}
