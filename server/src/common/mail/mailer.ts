export interface Mail {
  to: string;
  subject: string;
  /** The whole message, so that a sender with no HTML, such as SMS, needs nothing else. */
  text: string;
  html?: string;
}

export interface Mailer {
  /** Resolves once the message is handed over, and rejects if it was not. */
  send(mail: Mail): Promise<void>;
}
