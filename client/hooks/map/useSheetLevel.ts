import { useState } from 'react';

export const SHEET_LEVELS = ['low', 'half', 'full'] as const;

export const useSheetLevel = () => useState<(typeof SHEET_LEVELS)[number]>('half');
