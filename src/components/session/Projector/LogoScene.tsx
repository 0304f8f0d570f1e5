import type { JSX } from 'react';
import { Logo } from '../../app/Logo';
import { useWallScale } from '../WallBoard/useWallSize';
import { WallText } from '../WallBoard/WallText';
import { SceneCard } from './SceneCard';

const LOGO_SIZE = 340;

export function LogoScene(): JSX.Element {
  const scale = useWallScale();

  return (
    <SceneCard>
      <Logo size={LOGO_SIZE * scale} />
      <WallText size={84} color="onPanel">
        Rallybeat
      </WallText>
    </SceneCard>
  );
}
