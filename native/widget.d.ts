import type { PlatformAdapters } from '~/types/platform';
import type { Widget } from '~/types/widget';

export type WidgetDependencies = Pick<PlatformAdapters, 'clock' | 'device' | 'deviceStore'>;

/**
 * Registers the widget with the system and returns its adapter. Must run while the entry file
 * loads, because Android starts the app without a screen to redraw the widget.
 */
export function initializeWidget(dependencies: WidgetDependencies): Widget;
