export const about = {
  title: "About",
  tagline: "A care log for reptiles and amphibians",
  version: "Version {{version}}",
  privacy: {
    title: "Privacy",
    storageTitle: "Your records stay on this phone",
    storageText:
      "Mossback has no account, no ads and no tracking. It sends nothing unless you share or print a PDF, a label or a backup. An iPhone's own backup can include your records.",
    cameraTitle: "The camera is for photos and labels",
    cameraText: "Mossback keeps only the photos you choose, and removes the location from them.",
    backupTitle: "Your backup is your safety copy",
    backupText:
      "Deleting Mossback deletes its records. Export a backup from Settings now and then, and keep it somewhere else.",
  },
  credits: {
    title: "Credits",
    silhouettesTitle: "Animal silhouettes",
    silhouettesText:
      "By Lorc, Delapouite, DarkZaitzev and Caro Asercion at game-icons.net, recolored. CC BY 3.0, creativecommons.org/licenses/by/3.0",
    solwayTitle: "Solway",
    solwayText: "© 2018 The Solway Project Authors. SIL Open Font License 1.1",
    spaceMonoTitle: "Space Mono",
    spaceMonoText: "© 2016 The Space Mono Project Authors. SIL Open Font License 1.1",
    symbolsTitle: "Material Symbols",
    symbolsText: "By Google. Apache License 2.0",
  },
} as const;
