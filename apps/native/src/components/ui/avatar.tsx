import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { twJoin } from "tailwind-merge";

import { useSession } from "@/sessions/session";
import { getAvatarColorIndex } from "@dailies/client/avatar";
import { getInitials } from "@dailies/rules/text";

import { Text } from "./text";

const COLOR_CLASSES = [
  "bg-avatar-0",
  "bg-avatar-1",
  "bg-avatar-2",
  "bg-avatar-3",
  "bg-avatar-4",
  "bg-avatar-5",
];

interface AvatarProps {
  /** Selects the background colour. */
  id: string;
  name: string;
  /** An address on the Dailies server, absolute or relative. */
  photoUrl?: string | null;
  size?: number;
}

/** The initials stay visible while the photo loads, and if it fails to. */
export function Avatar({ id, name, photoUrl, size = 44 }: AvatarProps) {
  const { client, token } = useSession();
  return (
    <View
      aria-hidden
      className={twJoin(
        "items-center justify-center overflow-hidden rounded-full",
        COLOR_CLASSES[getAvatarColorIndex(id)],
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
          source={{
            uri: new URL(photoUrl, client.baseUrl).href,
            headers: { Authorization: `Bearer ${token}` },
          }}
          recyclingKey={photoUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
