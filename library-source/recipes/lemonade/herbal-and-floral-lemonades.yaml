- id: lavender-lemonade
  name: Lavender Lemonade
  sourceId: traditional
  tags: [Floral, Citrus, Summer, Brunch]
  glass: Collins
  servings: 6
  prepMinutes: 50
  ingredients:
    - { name: dried lavender, amount: 1, unit: tbsp, note: Culinary grade }
    - { name: lemon juice, amount: 210, unit: ml }
    - { name: sugar, amount: 160, unit: g }
    - { name: blueberries, amount: 30, unit: g, note: 'Crushed, for color', isOptional: true }
    - { name: water, amount: 1200, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 6, unit: slice, note: To garnish, isOptional: true }
    - { name: dried lavender, amount: 6, unit: piece, note: 'Stems, to garnish', isOptional: true }
  steps:
    - Boil the sugar and blueberries in a third of the water for 2 minutes.
    - Remove from the heat, stir in the lavender buds and cover for 10 minutes and no longer.
    - Strain, add the lemon juice and remaining water, and chill for 30 minutes.
    - Pour over ice and garnish with the lemon slices and lavender stems.
  servingTip: Serve it at a bridal shower with shortbread or goat cheese toasts.
  info: Too much lavender, or too long a steep, is what makes people think of soap. English lavender is the sweetest kind. The buds alone give only a faint blush, which the blueberries deepen to orchid pink.
  illustrationSpec:
    colors: ['#F7DFEE', '#E2A0CF']
    texture: cloudy
    ice: cubed
    garnishes: [lavender, lemon-wheel]
    effects: [straw]

- id: basil-lemonade
  name: Basil Lemonade
  sourceId: traditional
  tags: [Herbal, Green, Refreshing, Summer]
  glass: Tumbler
  servings: 4
  prepMinutes: 22
  ingredients:
    - { name: basil, amount: 20, unit: g, note: 'Leaves, plus sprigs to garnish' }
    - { name: lemon juice, amount: 150, unit: ml }
    - { name: sugar, amount: 110, unit: g }
    - { name: water, amount: 780, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pound the basil with the sugar in a mortar or a sturdy bowl for 1 minute, until it looks like wet green sand.
    - Add the lemon juice right away, before the leaves can blacken, and leave for 10 minutes.
    - Stir in the water and strain through a fine sieve.
    - Serve on ice with a slice of lemon and a sprig of basil.
  servingTip: Pour it with a margherita pizza or a tomato sandwich.
  info: Hot syrup makes basil taste like cooked spinach, so this is done entirely cold, which keeps its notes of clove and anise. Purple basil works just as well and turns the drink pink.
  illustrationSpec:
    colors: ['#EEF6C4', '#C6E187']
    texture: cloudy
    ice: cubed
    garnishes: [basil]
    inclusions: [lemon]

- id: rosemary-lemonade
  name: Rosemary Lemonade
  sourceId: traditional
  tags: [Herbal, Citrus, Make ahead, Refreshing]
  glass: Highball
  servings: 6
  prepMinutes: 55
  ingredients:
    - { name: rosemary, amount: 8, unit: g, note: 'Sprigs, plus more to garnish' }
    - { name: lemon, amount: 480, unit: g, note: 'Scrubbed, plus slices to garnish' }
    - { name: sugar, amount: 140, unit: g }
    - { name: water, amount: 1200, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
  steps:
    - Roll over the rosemary with a rolling pin to bruise the needles, and pare a few strips of zest from the lemons.
    - Simmer both with the sugar, a pinch of salt and a quarter of the water for 3 minutes. Steep for 15 minutes.
    - Juice the lemons into a pitcher, strain in the syrup and add the rest of the water.
    - Chill for 30 minutes, then pour over ice with a lemon slice and a tall sprig in each glass.
  servingTip: Less sweet than most, it can stay on the table through a dinner of roast chicken and potatoes.
  info: Rosemary's resinous oils need heat to come out, unlike those of soft herbs. Do not store the pitcher with sprigs in it, or by morning it will taste like a pine forest.
  illustrationSpec:
    colors: ['#FAF9D8', '#ECE99E']
    texture: cloudy
    ice: cubed
    garnishes: [rosemary]
    inclusions: [lemon]

- id: ginger-lemonade
  name: Ginger Lemonade
  sourceId: traditional
  tags: [Spicy, Citrus, Refreshing, Make ahead]
  glass: Can glass
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: ginger, amount: 50, unit: g, note: Plus thin slices to garnish }
    - { name: lemon juice, amount: 150, unit: ml }
    - { name: sugar, amount: 115, unit: g }
    - { name: hot water, amount: 240, unit: ml }
    - { name: water, amount: 660, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Grate the ginger and squeeze it in your hand over a cup. Keep that juice aside.
    - Steep the squeezed pulp with the sugar in the hot water for 20 minutes, then strain into a pitcher.
    - Add the lemon juice and cold water, followed by the raw ginger juice, a little at a time, until it bites as much as you like.
    - Pour over ice and add the ginger slices and lemon wedges.
  servingTip: It clears the palate between bites of sushi or sticky glazed salmon.
  info: The root is used twice, with the steeped pulp for warmth and the raw juice for sting. Very fresh young ginger may blush pink when it meets the lemon, which is harmless.
  illustrationSpec:
    colors: ['#FBF2C2', '#F0D97F']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wedge]
    inclusions: [ginger]
    effects: [straw]

- id: hibiscus-lemonade
  name: Hibiscus Lemonade
  sourceId: traditional
  tags: [Floral, Sour, Summer, Kid-friendly]
  glass: Collins
  servings: 4
  prepMinutes: 130
  ingredients:
    - { name: dried hibiscus, amount: 12, unit: g }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: simple syrup, amount: 180, unit: ml }
    - { name: water, amount: 840, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Rinse the hibiscus, crumble it into half of the water and refrigerate for 2 hours, until deep ruby.
    - Mix the lemon juice and simple syrup with the other half, and divide among glasses filled with ice.
    - Strain the hibiscus infusion gently onto the ice, where it will hang above the heavier lemonade.
    - Add the lemon slices and straws for stirring.
  servingTip: Tell guests to stir first, since all the sweetness is in the lower half.
  info: Steeped cold, hibiscus tastes of red berries, with little of the astringency that boiling brings out. It supplies part of the sourness, so go easy if you are tempted to add lemon.
  illustrationSpec:
    colors: ['#B8154A', '#EC5F85', '#FCE9B0']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]

- id: butterfly-pea-lemonade
  name: Butterfly Pea Lemonade
  aliases: [Color-Changing Lemonade]
  sourceId: traditional
  tags: [Floral, Citrus, Kid-friendly, Summer]
  glass: Highball
  servings: 2
  prepMinutes: 30
  ingredients:
    - { name: butterfly pea flowers, amount: 2, unit: g, note: Dried }
    - { name: lemon juice, amount: 60, unit: ml }
    - { name: simple syrup, amount: 75, unit: ml }
    - { name: hot water, amount: 120, unit: ml }
    - { name: water, amount: 240, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Steep the butterfly pea flowers in the hot water for 8 minutes, until the petals are pale and the water is like ink.
    - Strain, add the cold water and simple syrup, and chill for 15 minutes.
    - Pour over ice, put the lemon slices on the rims and serve the lemon juice separately in small cups.
    - Have each person tip in the juice and watch violet swirl through the blue.
  servingTip: At a birthday party, give the children droppers and let them see how little lemon it takes.
  info: The flower's pigment changes with acidity, like litmus paper. It has almost no taste, so what you drink is plain good lemonade. Thailand makes the same drink with lime and calls it anchan manao.
  illustrationSpec:
    colors: ['#3D52CF', '#8047C9', '#DB7BD0']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]

- id: matcha-lemonade
  name: Matcha Lemonade
  sourceId: traditional
  tags: [Green, Iced, Citrus, Modern classic]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: matcha, amount: 1, unit: tsp }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 37.5, unit: ml }
    - { name: hot water, amount: 60, unit: ml }
    - { name: water, amount: 150, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Stir the lemon juice, simple syrup and cold water in a glass and add ice until it stands above the liquid.
    - Sift the matcha into a bowl, add the hot water at 75°C (165°F) and whisk in a zigzag for 20 seconds.
    - Pour the matcha onto the exposed ice so that it spreads in a green layer, and add the lemon slice.
  servingTip: Stir it and drink it soon, as a milk-free change from an afternoon latte.
  info: Lemon flatters matcha's grassy side but dulls its color within the hour, so this is not one to make ahead. A mid-priced powder is the right choice, since the finest would be wasted.
  illustrationSpec:
    colors: ['#5C9E35', '#A5CB5C', '#F9F1B0']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]

- id: chamomile-lemonade
  name: Chamomile Lemonade
  sourceId: original
  tags: [Floral, Herbal, Bedtime, Make ahead]
  glass: Tumbler
  servings: 4
  prepMinutes: 70
  ingredients:
    - { name: chamomile, amount: 3, unit: tbsp, note: Whole dried flowers }
    - { name: lemon juice, amount: 90, unit: ml }
    - { name: honey, amount: 60, unit: ml }
    - { name: hot water, amount: 480, unit: ml }
    - { name: water, amount: 420, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: apple, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pour the hot water over the chamomile, cover and steep for 6 minutes. Beyond that it grows bitter.
    - Strain without squeezing the flowers, and melt the honey into the hot infusion.
    - Add the cold water and lemon juice and refrigerate for 60 minutes.
    - Serve over ice with a thin slice of apple.
  servingTip: Sip it on the back step on a night too warm for a hot cup.
  info: This is deliberately mild in both lemon and honey, so that chamomile's scent of apples and hay comes through. People who are allergic to ragweed sometimes react to chamomile as well.
  illustrationSpec:
    colors: ['#FDF2B8', '#F3D76A']
    texture: clear
    ice: cubed
    garnishes: [apple]

- id: turmeric-lemonade
  name: Turmeric Lemonade
  aliases: [Golden Lemonade]
  sourceId: original
  tags: [Spiced, Citrus, Refreshing]
  glass: Highball
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: fresh turmeric, amount: 20, unit: g, note: Scrubbed and sliced }
    - { name: lemon juice, amount: 120, unit: ml }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: honey, amount: 75, unit: ml }
    - { name: water, amount: 690, unit: ml }
    - { name: black pepper, unit: to_taste, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Blend the turmeric and honey with half of the water, at room temperature, for 1 minute.
    - Strain through a metal sieve into a glass pitcher, and wash the blender at once before the yellow sets.
    - Add the lemon juice, orange juice and the remaining water.
    - Pour over ice and finish with a little black pepper and the lemon slices.
  servingTip: Match it with a lentil salad or roasted cauliflower.
  info: Fresh turmeric tastes like a peppery carrot, far brighter than the powder, and orange bridges the gap between it and the lemon. If you must use ground, simmer a little in the water first to lose the dusty taste.
  illustrationSpec:
    colors: ['#FFD83F', '#F9A912']
    texture: cloudy
    ice: cubed
    dusting: pepper
    garnishes: [lemon-wheel]

- id: jalapeno-lemonade
  name: Jalapeño Lemonade
  aliases: [Spicy Lemonade]
  sourceId: original
  tags: [Spicy, Citrus, Summer]
  glass: Jar
  servings: 4
  prepMinutes: 25
  ingredients:
    - { name: jalapeño, amount: 25, unit: g, note: Plus rings to garnish }
    - { name: lemon juice, amount: 165, unit: ml }
    - { name: sugar, amount: 120, unit: g }
    - { name: water, amount: 840, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: coarse salt, unit: to_taste, note: For the rim, isOptional: true }
  steps:
    - Halve the jalapeño, wearing gloves, and scrape out the white ribs unless you want it properly hot.
    - Bring it to a boil with the sugar and a quarter of the water, then turn off the heat.
    - Steep for up to 15 minutes, tasting as you go. Remove the pepper when the syrup is a little too spicy.
    - Stir the syrup into the lemon juice and remaining water.
    - Wet the rims of the jars and dip them in salt, then add ice, the lemonade and the jalapeño rings.
  servingTip: Put it out with queso and chips, clearly labeled so that no child takes it by mistake.
  info: It goes down cold and then warms the back of the throat, with a fresh green pepper aroma. The rings in the glass keep adding heat, so slow drinkers get the spiciest ending.
  illustrationSpec:
    colors: ['#F7F7C6', '#E2E888']
    texture: cloudy
    ice: cubed
    rim: salt
    garnishes: [green-chili]

- id: green-tea-lemonade
  name: Green Tea Lemonade
  sourceId: traditional
  tags: [Iced, Herbal, Refreshing, Citrus]
  glass: Collins
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: green tea, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: mint, amount: 5, unit: piece, note: 'Leaves, plus a sprig to garnish' }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: hot water, amount: 150, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Steep the green tea and mint leaves in the water at 80°C (175°F) for 2 minutes.
    - Strain into a shaker and dissolve the sugar in it.
    - Fill the shaker with ice and swirl until it no longer steams. Add the lemon juice, close it and shake for 10 seconds.
    - Strain over fresh ice and garnish with the lemon slice and mint sprig.
  servingTip: Have it at lunch with summer rolls or cold sesame noodles.
  info: The tea is brewed at double strength because the ice that chills it also dilutes it. Boiling water would draw out a bitterness that lemon only exaggerates.
  illustrationSpec:
    colors: ['#F3F2BC', '#D9D878']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [lemon]
    effects: [straw]

- id: cardamom-lemonade
  name: Cardamom Lemonade
  sourceId: original
  tags: [Spiced, Citrus, Floral, Make ahead]
  glass: Rocks
  servings: 4
  prepMinutes: 40
  ingredients:
    - { name: cardamom pods, amount: 1.5, unit: tsp, note: Green }
    - { name: lemon juice, amount: 120, unit: ml }
    - { name: sugar, amount: 95, unit: g }
    - { name: water, amount: 720, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: piece, note: 'Twists, to garnish', isOptional: true }
    - { name: dried rose petals, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Crack the cardamom pods and warm them in a dry saucepan for 1 minute, until you can smell them from a step away.
    - Add a quarter of the water, which will hiss, and the sugar. Simmer for 2 minutes, cover and cool for 30 minutes.
    - Strain into the lemon juice and the rest of the water.
    - Pour over ice and top with a lemon twist and a few rose petals.
  servingTip: It is a cooling partner for biryani or samosas.
  info: Cardamom shares several aromas with lemon peel and adds a cool, eucalyptus-like finish. The seeds inside good pods are black and slightly sticky; pale, dry ones have little left to give.
  illustrationSpec:
    colors: ['#FBF7D6', '#EFE59F']
    texture: cloudy
    ice: cubed
    dusting: rose-petals
    garnishes: [lemon-twist]
