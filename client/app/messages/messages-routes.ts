import type { FlowRoutes } from '@/navigation/flow-routes';
import type { MessageTemplate } from '@/services/api/generated/api';

import { EditMessageTemplateScreen } from './edit-message-template-screen';
import { MessageSettingsScreen } from './message-settings-screen';
import { MessageTemplatesScreen } from './message-templates-screen';
import { MessagesScreen } from './messages-screen';

export type MessagesParamList = {
  Messages: { status?: 'failed' } | undefined;
  MessageSettings: undefined;
  MessageTemplates: undefined;
  EditMessageTemplate: { template: MessageTemplate };
};

export const messagesRoutes: FlowRoutes = {
  screens: [
    { name: 'Messages', component: MessagesScreen, permission: 'calendar.all' },
    { name: 'MessageSettings', component: MessageSettingsScreen, permission: 'settings' },
    { name: 'MessageTemplates', component: MessageTemplatesScreen, permission: 'settings' },
    { name: 'EditMessageTemplate', component: EditMessageTemplateScreen, permission: 'settings' },
  ],
};
