import { Divider } from '@gluestack-ui/themed/build/components/Divider';
import { Children, memo, type PropsWithChildren, type ReactNode } from 'react';
import { makeStyles } from '../theme/theme';
import { Card } from './Card';

const Rule = memo(function Rule(): ReactNode {
  return <Divider aria-hidden style={useStyles().rule} />;
});

/** A card of rows with a rule between each two. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card flush>
      {Children.map(
        children,
        (child, index) =>
          child && (
            <>
              {index > 0 && <Rule />}
              {child}
            </>
          ),
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({ rule: { height: 1, backgroundColor: colors.line } }));
