import type { AppContext } from '@application/app-context';
import type { Settings } from '@domain/settings/settings';

export function updateSettings(app: AppContext, changes: Partial<Settings>): Promise<void> {
  return app.commitChange(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
