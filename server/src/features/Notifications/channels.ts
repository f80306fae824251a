import { brandedMail } from '~server/common/mail';
import type { Services } from '~server/common/services';

export interface Delivery {
  id: string;
  /** A push token or an e-mail address. */
  address: string;
  siteId: string;
  applianceId: string | null;
  title: string;
  body: string;
  queuedAt: Date;
}

export interface Channel {
  name: string;
  /** SQL that picks this channel's deliveries. */
  filter: string;
  mostAtOnce: number;
  send(services: Services, delivery: Delivery): Promise<void>;
}

export const PUSH: Channel = {
  name: 'push',
  filter: 'deliveries.push_token IS NOT NULL',
  mostAtOnce: 500,
  async send({ push }, { address, title, body, siteId, applianceId }) {
    if (!push) throw new Error('This server has no push sender');
    await push.send(address, title, body, { siteId, ...(applianceId && { applianceId }) });
  },
};

export const MAIL: Channel = {
  name: 'mail',
  filter: 'deliveries.push_token IS NULL',
  mostAtOnce: 10,
  send({ mailer, options }, { address, title, body, applianceId }) {
    const url = `${options.publicUrl}/app/${applianceId ? `appliances/${applianceId}` : 'alerts'}`;
    const link = { label: 'Open Pennyfrost', url };
    return mailer.send(
      brandedMail(address, { subject: title, heading: title, paragraphs: [body], link }),
    );
  },
};
