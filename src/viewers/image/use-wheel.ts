import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from './zoom';

export type OnWheel = (factor: number, focus: Point) => void;

/** Phones have no wheel. */
export function useWheel(_stage: RefObject<View | null>, _onWheel: OnWheel): void {}
