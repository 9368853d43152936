id: water
name: { en: "water", ja: "水" }
aliases: ["みず"]
category: other
bought: false
