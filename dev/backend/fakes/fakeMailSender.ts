import type { Mail, MailSender } from "@twotide/backend/dependencies";
import { EMAIL_CODE_LENGTH, emailSchema } from "@twotide/contracts";

export type FakeMailSender = MailSender & {
  sentMails: Mail[];
  /** Returns the code in the latest mail to `email`. */
  findEmailCode: (email: string) => string | undefined;
};

const CODE_PATTERN = new RegExp(`\\d{${EMAIL_CODE_LENGTH}}`);

export function createFakeMailSender(printLine?: (line: string) => void): FakeMailSender {
  const sentMails: Mail[] = [];

  function findEmailCode(email: string): string | undefined {
    const address = emailSchema.parse(email);
    return sentMails.findLast((mail) => mail.to === address)?.text.match(CODE_PATTERN)?.[0];
  }

  return {
    sentMails,
    findEmailCode,
    async sendMail(mail) {
      sentMails.push(mail);
      printLine?.(`Sign-in code for ${mail.to}: ${findEmailCode(mail.to)}`);
    },
  };
}
