import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getArtworkColors } from "@/constants/theme";
import type { Animal } from "@/domain/animal";
import { getSpeciesGroup, type SpeciesGroup } from "@/domain/species";
import { useServices } from "@/services/services-context";

import { Artwork } from "./artwork";

type RecordImageProps = {
  record: { id: string; photoUri?: string };
  groups: readonly SpeciesGroup[];
  silhouetteSize: number;
  topInset?: number;
};

/** The record's photo, or its artwork when it has none or the file is missing. Fills its parent. */
export function RecordImage({ record, ...artworkProps }: RecordImageProps) {
  const { photoStorage } = useServices();
  const [failedPhotoUri, setFailedPhotoUri] = useState<string>();
  const { photoUri } = record;

  if (!photoUri || photoUri === failedPhotoUri)
    return <Artwork colors={getArtworkColors(record.id)} {...artworkProps} />;
  return (
    <Image
      testID="record-photo"
      accessibilityLabel=""
      source={{ uri: photoStorage.resolveUri(photoUri) }}
      recyclingKey={photoUri}
      contentFit="cover"
      onError={() => setFailedPhotoUri(photoUri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function AnimalAvatar({ animal, size = 48 }: { animal: Animal; size?: number }) {
  return (
    <View className="overflow-hidden rounded-[14px] bg-input" style={{ width: size, height: size }}>
      <RecordImage
        record={animal}
        groups={[getSpeciesGroup(animal.species)]}
        silhouetteSize={size * 0.7}
      />
    </View>
  );
}
