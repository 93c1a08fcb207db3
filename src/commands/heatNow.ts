import { submitCommand } from './submitCommand';

/** Ends the pause for an open window. */
export function submitHeatNow(thermostatId: string): void {
  void submitCommand(thermostatId, { kind: 'heatNow', payload: {} });
}
