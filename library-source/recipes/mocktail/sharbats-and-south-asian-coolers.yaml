- id: aam-panna
  name: Aam Panna
  aliases: [Kairi Panha, Green Mango Cooler]
  sourceId: traditional
  tags: [Regional, Sour, Spiced, Summer, Make ahead]
  glass: Tumbler
  servings: 4
  prepMinutes: 55
  ingredients:
    - { name: green mango, amount: 350, unit: g, note: 'Whole, hard and unripe' }
    - { name: mint, amount: 10, unit: g, note: Plus sprigs to garnish }
    - { name: cumin seeds, amount: 1, unit: tsp }
    - { name: sugar, amount: 100, unit: g }
    - { name: black salt, amount: 0.5, unit: tsp }
    - { name: water, amount: 800, unit: ml, note: 'Cold, plus more for boiling' }
    - { name: ice, unit: to_taste }
  steps:
    - Cover the mango with water and boil for 20 minutes, until the skin dulls and splits. Drain and cool for 20 minutes.
    - Toast the cumin in a dry pan for 1 minute, until a shade darker, and crush it.
    - Slip off the mango skin and scrape every bit of pulp from it and from the pit.
    - Blend the pulp with the mint, sugar, black salt, cumin and a little of the cold water until smooth.
    - Whisk in the remaining water, pour over ice and add a sprig of mint.
  servingTip: Hand it to anyone who has just come in from the afternoon heat, before any food is offered.
  info: North India drinks this in the scorching weeks before mangoes ripen. In Bengal the fruit is charred over a flame instead of boiled, which adds smoke. The undiluted pulp keeps for a week in the refrigerator.
  illustrationSpec:
    colors: ['#E2E586', '#B5C247']
    texture: speckled
    ice: cubed
    garnishes: [mint]

- id: jaljeera
  name: Jaljeera
  aliases: [Jal Jeera, Jaljira]
  sourceId: traditional
  tags: [Regional, Savory, Herbal, Spicy, Aperitif]
  glass: Rocks
  servings: 4
  prepMinutes: 45
  ingredients:
    - { name: cumin seeds, amount: 2, unit: tsp }
    - { name: mint, amount: 20, unit: g, note: 'Leaves, plus more to garnish' }
    - { name: tamarind paste, amount: 1, unit: tbsp }
    - { name: cilantro, amount: 10, unit: g }
    - { name: ginger, amount: 8, unit: g }
    - { name: green chili, amount: 3, unit: g, isOptional: true }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: black salt, amount: 0.75, unit: tsp }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: water, amount: 780, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Roast the cumin over medium heat for 2 minutes, shaking the pan, until dark brown and just beginning to smoke.
    - Grind it in a blender with the mint, cilantro, ginger, chili, tamarind and a ladle of the water to a fine green paste.
    - Mix with the rest of the water, the lime juice, black salt and sugar, and refrigerate for 30 minutes.
    - Strain over ice and garnish with mint and lime.
  servingTip: Serve it before a heavy lunch, with a spoonful of crisp boondi tossed on top at the last second.
  info: The name is Hindi for "cumin water," and it is a close relative of the water in pani puri. Black salt smells of sulfur in the jar but mellows in the glass, and table salt will not give the same flavor.
  illustrationSpec:
    colors: ['#A9C25E', '#6B8A30']
    texture: speckled
    ice: cubed
    garnishes: [lime-wheel, mint]

- id: kokum-sharbat
  name: Kokum Sharbat
  aliases: [Kokum Juice]
  sourceId: traditional
  tags: [Regional, Sour, Fruity, Summer, Make ahead]
  glass: Highball
  servings: 6
  prepMinutes: 165
  ingredients:
    - { name: dried kokum, amount: 60, unit: g }
    - { name: sugar, amount: 150, unit: g }
    - { name: ground cumin, amount: 0.75, unit: tsp, note: Roasted }
    - { name: black salt, unit: to_taste }
    - { name: hot water, amount: 300, unit: ml }
    - { name: water, amount: 1200, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 6, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Rinse the kokum well and soak it in the hot water for 2 hours.
    - Knead the softened rinds in their water until it is a deep wine red, then strain it into a steel pan.
    - Add the sugar, simmer for 6 minutes to a light syrup and stir in the cumin. Cool for 30 minutes.
    - Dilute with the cold water and taste before adding any black salt, as dried kokum is often salted already.
    - Pour over ice and top with the mint.
  servingTip: It is the natural partner for a coconut fish curry and rice.
  info: Kokum grows along the Konkan coast of Maharashtra and Goa, and tastes a little like sour plum and cranberry. Buy rinds that are still pliable and purple; hard black ones give a brown drink.
  illustrationSpec:
    colors: ['#DC4A68', '#9A1739']
    texture: clear
    ice: cubed
    garnishes: [mint]

- id: rose-sharbat
  name: Rose Sharbat
  aliases: [Rooh Afza, Gulab Sharbat]
  sourceId: traditional
  tags: [Regional, Floral, Refreshing, Summer, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rose syrup, amount: 30, unit: ml }
    - { name: lemon juice, amount: 10, unit: ml }
    - { name: water, amount: 210, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: dried rose petals, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Stir the rose syrup into the water for a full 20 seconds, because it is dense and hides at the bottom.
    - Add the lemon juice a little at a time, stopping when the drink tastes fresh but not yet sour.
    - Fill the glass with ice and finish with the lemon slice and a few rose petals.
  servingTip: Across Pakistan and northern India it is set out with dates to break the Ramadan fast.
  info: The best-known syrup, Rooh Afza, was created by a Delhi herbalist in the early 1900s and blends rose with screwpine and other botanicals. For the milky version, use cold milk and leave out the lemon.
  illustrationSpec:
    colors: ['#F8708A', '#D9163F']
    texture: clear
    ice: cubed
    dusting: rose-petals
    garnishes: [lemon-wheel]

- id: mohabbat-ka-sharbat
  name: Mohabbat ka Sharbat
  aliases: [Sharbat-e-Mohabbat]
  sourceId: traditional
  tags: [Regional, Floral, Creamy, Summer, Kid-friendly]
  glass: Can glass
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: watermelon, amount: 180, unit: g, note: 'Cold and seeded, plus wedges to garnish' }
    - { name: rose syrup, amount: 45, unit: ml }
    - { name: whole milk, amount: 360, unit: ml, note: Very cold }
    - { name: water, amount: 60, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Chop the watermelon into pea-sized pieces on a plate, so that none of the juice is lost.
    - Mix the milk, water and rose syrup in a pitcher with a handful of ice until evenly pink.
    - Slide in the watermelon with its juice and stir.
    - Ladle into glasses over more ice, catching the floating fruit, and add a watermelon wedge.
  servingTip: Have it right after mixing, as a sweet ending to kebabs and flatbread.
  info: The "sharbat of love" draws crowds to the stalls around Old Delhi's Jama Masjid. The melon is chopped rather than puréed, so each mouthful of rose milk has a cold crunch in it.
  illustrationSpec:
    colors: ['#FDCAD6', '#F78FAB']
    texture: creamy
    ice: cubed
    garnishes: [watermelon]
    effects: [straw]

- id: panakam
  name: Panakam
  aliases: [Panagam]
  sourceId: traditional
  tags: [Regional, Spiced, Sweet, Holiday]
  glass: Small glass
  servings: 4
  prepMinutes: 25
  ingredients:
    - { name: jaggery, amount: 100, unit: g, note: Grated }
    - { name: ground ginger, amount: 0.5, unit: tsp }
    - { name: cardamom pods, amount: 3, unit: piece }
    - { name: black peppercorns, amount: 8, unit: piece }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: water, amount: 660, unit: ml, note: Cool }
    - { name: salt, unit: to_taste }
    - {
        name: basil,
        amount: 4,
        unit: piece,
        note: 'Leaves, ideally holy basil, to garnish',
        isOptional: true,
      }
  steps:
    - Leave the jaggery in the water for 15 minutes, stirring now and then, until it has melted without any heat.
    - Pour it through a fine strainer to remove the specks of cane.
    - Pound the peppercorns with the seeds from the cardamom pods and add them with the ginger, lime juice and a pinch of salt.
    - Stir just before filling each small glass, and float a basil leaf on top.
  servingTip: Offer it cool rather than iced, with kosambari, the salad of soaked mung dal and cucumber.
  info: South Indian homes and temples make panakam for Rama Navami, at the start of the hot season. Dried ginger is the correct kind here, with a slower, deeper heat than fresh.
  illustrationSpec:
    colors: ['#DDA24D', '#AE6820']
    texture: speckled
    garnishes: [basil]

- id: thandai
  name: Thandai
  aliases: [Sardai]
  sourceId: traditional
  tags: [Regional, Nutty, Spiced, Creamy, Holiday]
  glass: Rocks
  servings: 4
  prepMinutes: 255
  ingredients:
    - { name: whole milk, amount: 840, unit: ml, note: Cold }
    - { name: almonds, amount: 45, unit: g, note: Blanched }
    - { name: fennel seeds, amount: 1, unit: tbsp }
    - { name: pistachios, amount: 20, unit: g, note: 'Unsalted, plus slivers to garnish' }
    - { name: poppy seeds, amount: 1, unit: tbsp, note: Preferably white }
    - { name: black peppercorns, amount: 12, unit: piece }
    - { name: cardamom pods, amount: 5, unit: piece, note: Seeds only }
    - { name: dried rose petals, amount: 1, unit: tbsp }
    - { name: saffron, unit: to_taste }
    - { name: sugar, amount: 75, unit: g }
    - { name: hot water, amount: 150, unit: ml }
  steps:
    - Put the almonds, pistachios, fennel, poppy seeds, peppercorns, cardamom and rose petals in a bowl with a pinch of saffron.
    - Pour the hot water over them, cover and soak for 2 hours.
    - Blend the contents of the bowl with the sugar for 3 minutes, adding milk by the spoonful, until the paste feels smooth between your fingers.
    - Whisk it into the rest of the milk and refrigerate for 2 hours.
    - Strain through a cloth, squeezing well, and serve topped with pistachio slivers.
  servingTip: Make it the night before Holi and pass it around with gujiya.
  info: The name comes from the Hindi word for cold, and Varanasi is famous for it. Fennel is the leading flavor and pepper the surprise at the end, so do not be timid with either.
  illustrationSpec:
    colors: ['#FFF4CE', '#F6DF98']
    texture: creamy
    dusting: pistachio

- id: jallab
  name: Jallab
  aliases: [Jellab]
  sourceId: traditional
  tags: [Regional, Floral, Nutty, Sweet]
  glass: Collins
  servings: 2
  prepMinutes: 35
  ingredients:
    - { name: date syrup, amount: 45, unit: ml }
    - { name: rose water, amount: 1, unit: tsp }
    - { name: pine nuts, amount: 2, unit: tbsp, note: Raw }
    - { name: grape juice, amount: 120, unit: ml }
    - { name: raisins, amount: 1, unit: tbsp, note: Golden }
    - { name: water, amount: 300, unit: ml, note: 'Cold, plus more for soaking' }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Soak the pine nuts and raisins in a little cold water for 30 minutes, until the nuts are white and tender, then drain.
    - Whisk the date syrup into the grape juice, and add the rose water and the measured water.
    - Pour into tall glasses half filled with crushed ice.
    - Spoon the pine nuts and raisins over the top.
  servingTip: Provide a long spoon for the nuts, and drink it on a summer evening or at iftar.
  info: In Lebanon and Syria, jallab starts from a bottled syrup of dates and grape molasses that has been smoked with incense. This version lacks only the smoke. If you find the real syrup, dilute it one to five.
  illustrationSpec:
    colors: ['#9C3040', '#561222']
    texture: clear
    ice: crushed
    dusting: nuts
    effects: [straw]

- id: qamar-al-din
  name: Qamar al-Din
  aliases: [Amar al-Din, Amardeen]
  sourceId: traditional
  tags: [Regional, Fruity, Holiday, Make ahead, Kid-friendly]
  glass: Tumbler
  servings: 4
  prepMinutes: 250
  ingredients:
    - { name: apricot leather, amount: 200, unit: g }
    - { name: orange flower water, amount: 1, unit: tsp }
    - { name: sugar, amount: 25, unit: g, isOptional: true }
    - { name: hot water, amount: 480, unit: ml }
    - { name: water, amount: 420, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: pistachios, amount: 1, unit: tbsp, note: 'Chopped, to garnish', isOptional: true }
  steps:
    - Snip the apricot leather into stamp-sized squares and drop them separately into the hot water, so that they do not clump.
    - Soak for 2 hours, stirring when you pass, until they have nearly melted.
    - Blend with the cold water and orange flower water for 1 minute. Add the sugar only if it tastes sharp.
    - Chill for 2 hours, then pour over a little ice and sprinkle with the pistachios.
  servingTip: It is as thick as nectar, so one glass before the soup is enough.
  info: Sheets of sun-dried apricot, classically from the orchards around Damascus, appear in Middle Eastern shops before every Ramadan. The name means "moon of the faith." The best brands list apricots first and taste distinctly tart.
  illustrationSpec:
    colors: ['#FBAE45', '#E87B1C']
    texture: cloudy
    ice: cubed
    dusting: pistachio

- id: sharbat-e-zaferan
  name: Sharbat-e Zaferan
  aliases: [Saffron Sharbat]
  sourceId: traditional
  tags: [Regional, Floral, Refreshing, Summer]
  glass: Highball
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: saffron, amount: 0.25, unit: tsp, note: Threads }
    - { name: rose water, amount: 2, unit: tsp }
    - { name: basil seeds, amount: 1, unit: tbsp }
    - { name: sugar, amount: 90, unit: g }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: hot water, amount: 90, unit: ml }
    - { name: water, amount: 900, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Sprinkle the basil seeds into a glassful of the cold water, stir, and leave for 20 minutes, until each has a coat of clear jelly.
    - Meanwhile, grind the saffron to powder with a pinch of the sugar and steep it, covered, in the hot water for 10 minutes.
    - Dissolve the remaining sugar in the saffron water and add the rose water, lime juice and the rest of the cold water.
    - Stir in the swollen seeds and pour over ice.
  servingTip: Bring it to arriving guests on a tray, with a long spoon standing in each glass.
  info: Iranian cooks always grind saffron before steeping it, which gets far more color from each thread. Let the seeds swell completely, since dry ones can expand in the throat, and leave them out for small children.
  illustrationSpec:
    colors: ['#FFDF55', '#FBAE17']
    texture: clear
    ice: cubed
    dusting: saffron
    inclusions: [seeds]

- id: sobia
  name: Sobia
  aliases: [Sobya]
  sourceId: traditional
  tags: [Regional, Creamy, Sweet, Holiday, Kid-friendly]
  glass: Highball
  servings: 4
  prepMinutes: 255
  ingredients:
    - { name: coconut milk, amount: 240, unit: ml }
    - { name: rice, amount: 60, unit: g, note: 'Short-grain white, uncooked' }
    - { name: milk, amount: 420, unit: ml, note: Cold }
    - { name: sugar, amount: 85, unit: g }
    - { name: vanilla extract, amount: 1, unit: tsp, note: Alcohol-free }
    - { name: water, amount: 300, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: shredded coconut, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Grind the dry rice in a blender until it looks like semolina.
    - Stir it into the water with the sugar and refrigerate for 4 hours to soften.
    - Return it to the blender with the coconut milk, milk and vanilla, and run on high for 2 minutes.
    - Strain through a cloth, pour over ice while still frothy and scatter with shredded coconut.
  servingTip: Serve it so cold that it is almost slushy, after a meal or with a piece of kunafa.
  info: Egyptian juice shops sell this snow-white drink by the bagful during Ramadan. It is sweet and mild, and quite different from Saudi sobia, which is made from barley or bread. Keep it cold and use it within two days.
  illustrationSpec:
    colors: ['#FFFEFA', '#F3EEE2']
    texture: creamy
    ice: cubed
    topping: foam
    dusting: coconut
    effects: [straw]
