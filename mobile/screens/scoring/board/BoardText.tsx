import { memo, type ReactElement } from 'react';
import { AppText, type AppTextProps } from '@/components/ui/AppText';

export interface BoardTextProps extends AppTextProps {
  size: number;
}

/** Text on the scoreboard, sized by the window. The system's text size may not take room from the numerals. */
export const BoardText = memo(function BoardText({ size, style, ...props }: BoardTextProps): ReactElement {
  return (
    <AppText
      variant="strong"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      {...props}
      style={[{ fontSize: size, lineHeight: size * 1.4, flexShrink: 1 }, style]}
    />
  );
});
