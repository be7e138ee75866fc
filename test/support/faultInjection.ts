import {ServiceError} from '../../src/services';
import {bootDevice, createDevice} from './device';
import {listTempFiles, readStoredState} from './storedState';

const ASYNC_SERVICES = ['sql', 'keyValue', 'files', 'hash', 'archive', 'images', 'graphics', 'pdf'];
const WRITE_METHODS = [
  'setItem',
  'makeDir',
  'writeBase64',
  'appendText',
  'move',
  'copy',
  'zip',
  'unzip',
  'scale',
  'print',
];
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const isWriteCall = (methodName, [firstArgument]) =>
  methodName === 'execute'
    ? /^(INSERT|UPDATE|DELETE|CREATE|ALTER|COMMIT|PRAGMA user_version =)/.test(firstArgument)
    : WRITE_METHODS.includes(methodName);

/** Routes each asynchronous service call through `interceptor(methodName, args, proceed)`. */
const interceptCalls = (services, interceptor) => {
  const intercepted = {...services};
  for (const serviceName of ASYNC_SERVICES) {
    intercepted[serviceName] = {...services[serviceName]};
    for (const [methodName, method] of Object.entries(services[serviceName])) {
      if (typeof method === 'function' && methodName !== 'uri') {
        intercepted[serviceName][methodName] = (...args) =>
          interceptor(methodName, args, () => method(...args));
      }
    }
  }
  return intercepted;
};

/** From `faultIndex` on, no call starts or settles, so no `catch` or `finally` block runs. */
const createKillFault = faultIndex => {
  const startedCalls = [];
  let signalKill;
  return {
    killSignal: new Promise(resolve => (signalKill = resolve)),
    triggered: false,
    intercept(_methodName, _args, proceed) {
      if (startedCalls.length < faultIndex) {
        startedCalls.push(proceed());
        return startedCalls.at(-1);
      }
      this.triggered = true;
      Promise.allSettled(startedCalls).then(() => signalKill('killed'));
      return new Promise(() => undefined);
    },
  };
};

/** Every write from the one at `faultIndex` on rejects. */
const createDiskFullFault = faultIndex => {
  let writeCount = 0;
  return {
    killSignal: new Promise(() => undefined),
    triggered: false,
    intercept(methodName, args, proceed) {
      if (!isWriteCall(methodName, args) || writeCount++ < faultIndex) {
        return proceed();
      }
      this.triggered = true;
      return Promise.reject(new ServiceError('diskFull'));
    },
  };
};

const FAULT_FACTORIES = {kill: createKillFault, 'full disk': createDiskFullFault};
export const FAULT_TYPES = Object.keys(FAULT_FACTORIES);

/**
 * Runs `action` on a copy of `template` once per possible fault position. `prepare` runs before
 * the fault is enabled. `verify` receives the outcome: resolved, diskFull or killed.
 */
export const runFaultLoop = async (faultType, {template, prepare, action, verify}) => {
  for (let faultIndex = 0; ; faultIndex++) {
    const device = await createDevice(template);
    const fault = FAULT_FACTORIES[faultType](faultIndex);
    let enabled = false;
    const services = interceptCalls(device.services, (methodName, args, proceed) =>
      enabled ? fault.intercept(methodName, args, proceed) : proceed(),
    );
    const input = await prepare(device, services);
    enabled = true;
    const completion = action(device, input).then(
      () => 'resolved',
      error => (error.code === 'diskFull' ? 'diskFull' : Promise.reject(error)),
    );
    const outcome = await Promise.race([completion, fault.killSignal]);
    if (!fault.triggered) {
      expect(faultIndex).toBeGreaterThan(0);
      return;
    }
    await verify(device, outcome).catch(error => {
      throw new Error(`After a ${faultType} at call ${faultIndex}: ${error.message}`);
    });
    await device.close();
  }
};

/** The stored state with random ids numbered by first occurrence, and without the retry counter. */
const readComparableState = async device => {
  const indexById = new Map();
  const json = JSON.stringify(await readStoredState(device), (key, value) =>
    key === 'copyTries' ? undefined : value,
  );
  return JSON.parse(
    json.replace(UUID_PATTERN, id =>
      indexById.set(id, indexById.get(id) ?? indexById.size).get(id),
    ),
  );
};

/**
 * Asserts that after a fault at any position and a new launch, the state is the old or the new
 * one. An action that resolved must give the new state, and one that rejected the old state.
 */
export const expectAtomicAction = async (faultType, template, action, createInput?) => {
  const reference = await bootDevice(template);
  const oldState = await readComparableState(reference);
  await action(reference, await createInput?.(reference));
  const newState = await readComparableState(reference);
  expect(newState).not.toEqual(oldState);
  expect(newState).toMatchObject({missingFiles: [], orphanFiles: [], tables: {discards: []}});
  const expectedStates = {killed: [oldState, newState], diskFull: [oldState], resolved: [newState]};

  await runFaultLoop(faultType, {
    template,
    prepare: async (device, services) => {
      await device.boot(services);
      return createInput?.(device);
    },
    action,
    verify: async (device, outcome) => {
      if (outcome !== 'killed') {
        expect(listTempFiles(device)).toEqual([]);
      }
      await device.boot();
      expect(expectedStates[outcome]).toContainEqual(await readComparableState(device));
    },
  });
};
