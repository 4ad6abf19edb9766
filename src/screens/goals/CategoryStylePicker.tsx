import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { CATEGORY_COLORS, CATEGORY_ICONS } from '../../domain/goals/categoryStyle';
import type { Category } from '../../domain/journal/schema';
import { MIN_TOUCH_SIZE, radius } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';

type CategoryStyle = Pick<Category, 'icon' | 'color'>;

const MIN_WIDTH_FOR_ONE_COLOR_ROW = 390;

export function CategoryStylePicker({
  icon: selectedIcon,
  color: selectedColor,
  onChange,
}: CategoryStyle & { onChange(changes: Partial<CategoryStyle>): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { categoryColors } = useTheme();
  const colorWidth = useWindowDimensions().width < MIN_WIDTH_FOR_ONE_COLOR_ROW ? '25%' : '12.5%';
  const tint = categoryColors[selectedColor];
  return (
    <>
      <Section title={t('categories.color')}>
        <View role="radiogroup" aria-label={t('categories.color')} style={styles.grid}>
          {CATEGORY_COLORS.map((color) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`categories.colors.${color}`)}
              aria-checked={color === selectedColor}
              onPress={() => onChange({ color })}
              style={[styles.option, { width: colorWidth }]}
            >
              <View style={[styles.swatch, { backgroundColor: categoryColors[color] }]}>
                {color === selectedColor && <Icon name="checkmark" color="onAccent" />}
              </View>
            </Touchable>
          ))}
        </View>
      </Section>
      <Section title={t('categories.icon')}>
        <View role="radiogroup" aria-label={t('categories.icon')} style={styles.grid}>
          {CATEGORY_ICONS.map((icon) => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={t(`categories.icons.${icon}`)}
              aria-checked={icon === selectedIcon}
              onPress={() => onChange({ icon })}
              style={[styles.option, styles.iconOption]}
            >
              <View style={[styles.tile, icon === selectedIcon && { backgroundColor: tint }]}>
                <Icon name={icon} color={icon === selectedIcon ? 'onAccent' : 'textSecondary'} />
              </View>
            </Touchable>
          ))}
        </View>
      </Section>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { minHeight: MIN_TOUCH_SIZE + 4, alignItems: 'center', justifyContent: 'center' },
  iconOption: { width: '16.66%' },
  swatch: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.cardMuted,
  },
}));
