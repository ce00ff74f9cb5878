import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { openEntry } from '@/components/entry/openEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useColors } from '@/hooks/useColors';

export function FirstMonthCard(): ReactElement {
  return (
    <EmptyState
      illustration={<ChartSketch />}
      title="It starts with one number"
      message="Enter what you have today. Each month adds a point to your chart."
    >
      <ActionButton label="Record your first month" onPress={() => openEntry()} />
    </EmptyState>
  );
}

function ChartSketch(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={116} viewBox="0 0 280 116">
      <Path d="M0 14H280M0 59H280M0 104H280" stroke={colors.border} />
      <Path
        d="M20 90L80 72L140 78L200 44L262 22"
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="1 8"
      />
      <Circle cx={20} cy={90} r={14} fill={colors.button} opacity={0.2} />
      <Circle cx={20} cy={90} r={6} fill={colors.accent} />
    </Svg>
  );
}
