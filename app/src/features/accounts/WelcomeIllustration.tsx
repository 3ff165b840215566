import { blankCake, type Cake } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CakeSketch } from '../../ui/CakeSketch';
import { radius, themedStyles } from '../../ui/theme';
import { t } from './words';

const mangoCake: Cake = { ...blankCake, size: '6', flavor: 'Mango', frosting: 'whipped_cream' };
const chocolateCake: Cake = { ...blankCake, size: '6', flavor: 'Chocolate', decorations: ['drip'] };
const strawberryCake: Cake = {
  ...blankCake,
  size: '8',
  tiers: 3,
  flavor: 'Strawberry',
  colors: ['#fff3dc', '#f9a3b7'],
  decorations: ['drip', 'flowers'],
};

export function WelcomeIllustration({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  const archRadius = size * 0.4;
  return (
    <View
      accessible
      role="img"
      aria-label={t('welcome.cakes')}
      style={{ width: size, height: size }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <View
          style={[
            styles.arch,
            { borderTopLeftRadius: archRadius, borderTopRightRadius: archRadius },
          ]}
        />
        <View style={styles.counter} />
        <View style={styles.centerCake}>
          <CakeSketch cake={strawberryCake} size={size * 0.88} />
        </View>
        <View style={styles.leftCake}>
          <CakeSketch cake={mangoCake} size={size * 0.37} />
        </View>
        <View style={styles.rightCake}>
          <CakeSketch cake={chocolateCake} size={size * 0.37} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  arch: {
    position: 'absolute',
    top: 0,
    bottom: '20%',
    left: '10%',
    right: '10%',
    backgroundColor: colors.accentSoft,
  },
  counter: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '24%',
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  centerCake: { position: 'absolute', left: '6%', bottom: '7%' },
  leftCake: { position: 'absolute', left: '-2%', bottom: '2%' },
  rightCake: { position: 'absolute', right: '-2%', bottom: '2%' },
}));
