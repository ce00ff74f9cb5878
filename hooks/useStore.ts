import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from '@/lib/store/createAppStore';
import type { RootState } from '@/lib/store/slices';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
