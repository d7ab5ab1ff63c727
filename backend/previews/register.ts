import type { Context } from '../context';
import { editingRoutes } from '../editing/routes';
import type { Api } from '../http/api';
import { offlineRoutes } from '../offline/routes';
import { previewRoutes } from './routes';
import { createPreviews } from './service';
import { previewSettings, previewWarnings } from './settings';

export function registerPreviews(api: Api, context: Context, settings = previewSettings()): void {
  const report = (error: unknown) => api.log.error(error);
  const previews = createPreviews(context, settings, report);
  previewRoutes(api, context, previews);
  offlineRoutes(api, context, previews);
  editingRoutes(api, context, previews);

  context.events.on('contentPurged', (checksums) => previews.forget(checksums).catch(report));
  api.addHook('onListen', async () => {
    for (const warning of previewWarnings(settings)) api.log.warn(warning);
    if (settings.onDemand) return;
    previews.warm();
    context.events.on('versionAdded', (content) => previews.makeAhead(content).catch(report));
  });
  // Before the server waits for its requests, some of which are waiting for a part.
  api.addHook('preClose', previews.close);
}
