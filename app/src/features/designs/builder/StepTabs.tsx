import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { space, themedStyles, TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { t } from '../words';
import { stepNames, type StepName } from './steps';

/** Keeps part of the previous tab visible when the current one is scrolled into view. */
const SCROLL_MARGIN = 96;

interface StepTabsProps {
  currentStep: StepName;
  onStepChange: (step: StepName) => void;
}

export const StepTabs = memo(function StepTabs({
  currentStep,
  onStepChange,
}: StepTabsProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<StepName, number>>>({});
  const currentOffset = offsets[currentStep] ?? 0;
  const { width } = useWindowDimensions();

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(currentOffset - SCROLL_MARGIN, 0) });
  }, [currentOffset, width]);

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={t('builder.steps')} style={styles.list}>
          {stepNames.map((step) => (
            <Touchable
              key={step}
              role="tab"
              aria-selected={step === currentStep}
              onPress={() => onStepChange(step)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((previous) => ({ ...previous, [step]: layout.x }))
              }
              style={[styles.tab, step === currentStep && styles.currentTab]}
            >
              <Text variant="label" color={step === currentStep ? 'accent' : 'muted'}>
                {t(`step.${step}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: { borderBottomWidth: 1, borderBottomColor: colors.border },
  list: { flexDirection: 'row', paddingHorizontal: space.xs },
  tab: {
    minHeight: TOUCH_SIZE + 2,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  currentTab: { borderBottomColor: colors.accent },
}));
