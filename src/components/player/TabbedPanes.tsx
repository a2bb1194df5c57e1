import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { SegmentedControl } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

// `display: none` would destroy the native views, and with them the scroll position and the caret.
const HIDDEN_PANE_STYLE = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as const;

export interface Pane<Value = string> {
  value: Value;
  label: string;
  content: ReactNode;
}

interface TabbedPanesProps<Value> {
  panes: Pane<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows one pane at a time and keeps the others mounted. A single pane has no tabs. */
export function TabbedPanes<Value extends string>({
  panes,
  value,
  onChange,
}: TabbedPanesProps<Value>) {
  const { tw } = useTheme();
  const selectPane = (selectedValue: Value) => {
    Keyboard.dismiss();
    onChange(selectedValue);
  };

  return (
    <>
      {panes.length > 1 && (
        <View style={tw`px-5 pb-3`}>
          <SegmentedControl segments={panes} value={value} onChange={selectPane} />
        </View>
      )}
      <View style={tw`flex-1`}>
        {panes.map((pane) => (
          <View
            key={pane.value}
            aria-hidden={pane.value !== value}
            collapsable={false}
            style={[tw`absolute inset-0`, pane.value !== value && HIDDEN_PANE_STYLE]}
          >
            {pane.content}
          </View>
        ))}
      </View>
    </>
  );
}
