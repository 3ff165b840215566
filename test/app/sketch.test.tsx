import { blankCake, decorations, shapes } from '@cake-market/contract';
import { render, screen } from '@testing-library/react-native';
import { CakeSketch } from '../../app/src/ui/CakeSketch';
import { sampleCake } from '../support/journey';

jest.unmock('react-native-svg');

test.each(shapes)('react-native-svg accepts a %s cake with every decoration', (shape) => {
  const warn = jest.spyOn(console, 'warn');

  render(<CakeSketch cake={{ ...blankCake, ...sampleCake, shape, decorations }} size={300} />);

  expect(screen.root.findAllByType('RNSVGPath')).not.toHaveLength(0);
  expect(warn).not.toHaveBeenCalled();
});
