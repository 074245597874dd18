import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { twJoin } from "tailwind-merge";

import { useSession } from "@/sessions/session";
import { getInitials } from "@dailies/rules/text";
import { getAvatarClass } from "@dailies/theme/classes";

import { Text } from "./text";

interface AvatarProps {
  /** Selects the background colour. */
  id: string;
  name: string;
  /** The server-relative URL of a public file, which needs no session. */
  photoUrl?: string | null;
  size?: number;
}

/** The initials stay visible while the photo loads, and if it fails to. */
export function Avatar({ id, name, photoUrl, size = 44 }: AvatarProps) {
  const { client } = useSession();
  return (
    <View
      aria-hidden
      className={twJoin(
        "items-center justify-center overflow-hidden rounded-full",
        getAvatarClass(id),
      )}
      style={{ width: size, height: size }}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl ? (
        <Image
          source={{ uri: new URL(photoUrl, client.baseUrl).href }}
          recyclingKey={photoUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
