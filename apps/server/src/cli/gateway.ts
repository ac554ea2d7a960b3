import { field, shape } from '@pesantren/contract';
import type { Command } from 'commander';
import { callGateway, failureOf, readAnswer, SendFailure } from '../features/messages/gateway';
import { bodyOf } from '../features/messages/gatewayBody';
import { gatewayFrom } from '../features/messages/gatewaySettings';
import { validated } from '../platform/errors';
import { report } from './output';
import { commandError } from './school';

/** With the characters that a gateway's format is likeliest to trip on. */
const TEST_MESSAGE = 'Pesan uji dari server pesantren: "Ma\'had" & santri, 100% <berhasil>.';

export function addGatewayCommand(program: Command): void {
  program
    .command('test-sms <phone>')
    .description('send a test message through the SMS gateway, and show its answer')
    .action(async (typed: string, _options: unknown, command: Command) => {
      const { phone } = validated(shape.object({ phone: field.phone }), { phone: typed });
      const gateway = gatewayFrom(process.env);
      const outgoing = { phone, message: TEST_MESSAGE };
      try {
        const response = await callGateway(gateway, outgoing);
        const answer = await readAnswer(response);
        const failure = failureOf(gateway, response, answer);
        const body = bodyOf({ ...gateway, token: '***' }, outgoing);
        const doubt = gateway.isSuccess ? '' : ' If that answer is an error, set SMS_GATEWAY_SUCCESS.';
        const message = failure?.message ?? `The gateway took the message. See that it arrives.${doubt}`;
        report(
          command,
          { isAccepted: !failure, body, httpStatus: response.status, answer, message },
          `Sent:     ${body}\nAnswered: ${response.status} ${answer}\n${message}`,
        );
        if (failure) process.exitCode = 1;
      } catch (error) {
        throw error instanceof SendFailure ? commandError(error.message) : error;
      }
    });
}
