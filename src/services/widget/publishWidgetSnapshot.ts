import type { Database } from '../storage/Database';
import type { Widget } from '../types';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

export async function publishWidgetSnapshot(
  widget: Widget,
  database: Database,
): Promise<void> {
  await widget.publishSnapshot(buildWidgetSnapshot(database.getData()));
}
