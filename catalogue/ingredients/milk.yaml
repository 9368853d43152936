id: milk
name: { en: "whole milk", ja: "牛乳" }
aliases: ["ぎゅうにゅう", "ミルク"]
category: dairy_eggs
allergens: [milk]
