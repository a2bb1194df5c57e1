import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Figure, Item } from '@/api';
import { FigureView } from '@/components/figures/FigureView';
import { AppText, Card, useScrollProps } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { hasLetterOptions, isLabellingItem, startsOptionList } from '@/domain/items';

import { Question } from './Question';
import type { PlayerBodyProps } from './player-props';

export function QuestionList({ group, store, notice }: PlayerBodyProps) {
  const { tw } = useTheme();
  const scrollProps = useScrollProps();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={24}
      contentContainerStyle={[scrollProps.contentContainerStyle, tw`gap-3.5`]}
    >
      {notice}
      <View style={tw`gap-1`}>
        <AppText role="heading" variant="heading">
          {group.title}
        </AppText>
        {group.introduction ? (
          <AppText variant="caption" color="muted">
            {group.introduction}
          </AppText>
        ) : null}
      </View>
      {group.items.map((item, index) => {
        const previousItem = group.items[index - 1];
        return (
          <View key={item.id} style={tw`gap-3 pb-2`}>
            {item.heading && item.heading !== previousItem?.heading ? (
              <AppText role="heading" variant="subheading">
                {item.heading}
              </AppText>
            ) : null}
            {startsOptionList(item, previousItem) && (
              <SharedOptions item={item} figure={group.figure} />
            )}
            <Question item={item} store={store} />
          </View>
        );
      })}
    </KeyboardAwareScrollView>
  );
}

/** What a run of matching items chooses from: a drawing's markers or a list. */
function SharedOptions({ item, figure }: { item: Item; figure: Figure | null }) {
  const { tw } = useTheme();
  if (figure && isLabellingItem(item)) return <FigureView figure={figure} />;
  if (hasLetterOptions(item)) return null;
  return (
    <Card style={tw`gap-1.5`}>
      <AppText variant="captionStrong" color="muted">
        {item.optionListTitle}
      </AppText>
      {item.options.map(({ letter, text }) => (
        <View key={letter} accessible style={tw`flex-row gap-2`}>
          <AppText variant="bodyStrong" color="primary" style={tw`min-w-4`}>
            {letter}
          </AppText>
          <AppText style={tw`flex-1`}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}
