/** Tells the app what to open when the notification is tapped. */
export interface PushData {
  siteId: string;
  applianceId?: string;
}

export interface PushSender {
  /** Resolves once the message is handed over, and rejects if it was not. */
  send(token: string, title: string, body: string, data: PushData): Promise<void>;
}
