import type { FakeDevice } from '../../dev/fakes/fake-device';

/** The duration of each completed flash of the fake torch. */
export function listMarkDurationsMs(device: FakeDevice) {
  return device.log.torchCommands.flatMap((command, index, commands) => {
    const nextCommand = commands[index + 1];
    return command.isLit && nextCommand ? [nextCommand.atMs - command.atMs] : [];
  });
}
