import { createConfig, StyledProvider } from '@gluestack-style/react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTheme } from './theme';
import { radius, space } from './tokens';

const config = createConfig({ aliases: {}, tokens: { space, radii: radius } });

export function GluestackProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <StyledProvider config={config} colorMode={useTheme().scheme}>
      {children}
    </StyledProvider>
  );
}
