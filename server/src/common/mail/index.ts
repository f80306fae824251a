export * from './brandedMail';
export * from './mailer';
export * from './mailNow';
export * from './smtpMailer';
