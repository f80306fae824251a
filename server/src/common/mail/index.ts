export * from './brandedMail';
export * from './mailer';
export * from './smtpMailer';
