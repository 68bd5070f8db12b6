- id: classic-lemonade
  name: Classic Lemonade
  aliases: [Homemade Lemonade]
  sourceId: traditional
  tags: [Classic, Citrus, Refreshing, Summer, Kid-friendly]
  glass: Pitcher
  servings: 6
  prepMinutes: 15
  ingredients:
    - { name: lemon juice, amount: 240, unit: ml, note: Freshly squeezed }
    - { name: sugar, amount: 175, unit: g }
    - { name: water, amount: 1200, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 6, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Put the sugar in a small pan with just enough of the water to cover it, and stir over medium heat for 2 minutes, until clear.
    - Pour this syrup into a pitcher holding the rest of the water, which cools it at once.
    - Add the lemon juice through a coarse strainer that stops the seeds but lets some pulp by.
    - Taste a little over ice before you adjust anything, then add the lemon slices and pour into ice-filled glasses.
  servingTip: Keep the ice in the glasses and out of the pitcher, and the last pour will be as good as the first.
  info: Sugar stirred into cold water mostly sinks, leaving lemonade sour on top and gritty below, so the quick syrup is worth the pan. Count on about one lemon per person. They give more juice at room temperature.
  illustrationSpec:
    colors: ['#FEF9D2', '#FBEA8A']
    texture: cloudy
    garnishes: [lemon-wheel]
    inclusions: [lemon]

- id: pink-lemonade
  name: Pink Lemonade
  sourceId: traditional
  tags: [Classic, Citrus, Summer, Kid-friendly]
  glass: Jar
  servings: 6
  prepMinutes: 10
  ingredients:
    - { name: lemon juice, amount: 210, unit: ml }
    - { name: cranberry juice, amount: 180, unit: ml }
    - { name: sugar, amount: 140, unit: g }
    - { name: water, amount: 1020, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 6, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Whisk the sugar into room-temperature lemon juice for 2 minutes, until the whisk stops scratching.
    - Add the water, then pour in the cranberry juice gradually until you like the shade.
    - Fill jars with ice, pour, and put a lemon slice on each rim.
  servingTip: It sells well from a card table at the end of the driveway, next to a plate of sugar cookies.
  info: Pink lemonade became popular at American circuses in the 1800s, and it has always been about color more than flavor. Cranberry tints it without dye. A few spoonfuls of grenadine do the same.
  illustrationSpec:
    colors: ['#FEDADF', '#F99CB1']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]

- id: arnold-palmer
  name: Arnold Palmer
  aliases: [Half and Half]
  sourceId: traditional
  tags: [Classic, Iced, Refreshing, Summer]
  glass: Collins
  servings: 4
  prepMinutes: 40
  ingredients:
    - { name: black tea, amount: 4, unit: tsp }
    - { name: lemon juice, amount: 90, unit: ml }
    - { name: sugar, amount: 70, unit: g }
    - { name: hot water, amount: 720, unit: ml }
    - { name: water, amount: 300, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Steep the tea in the hot water for 4 minutes, strain it and let it cool for 30 minutes.
    - Shake the sugar, lemon juice and cold water in a closed jar until no grains are left.
    - Pack tall glasses with ice and share the lemonade among them.
    - Pour the tea slowly over the ice. Being unsweetened, it floats on the lemonade. Add the lemon wedges.
  servingTip: Stir it at the table and order a club sandwich to go with it.
  info: The golfer asked for this so often that it took his name. Restaurants tend to mix it half and half, but Palmer wanted the tea to dominate, as it does here.
  illustrationSpec:
    colors: ['#B55A20', '#DD9440', '#FAE794']
    texture: clear
    ice: cubed
    garnishes: [lemon-wedge]
    effects: [straw]

- id: honey-lemonade
  name: Honey Lemonade
  sourceId: traditional
  tags: [Citrus, Floral, Refreshing, Kid-friendly]
  glass: Tumbler
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: honey, amount: 90, unit: ml, note: 'Mild, such as clover or orange blossom' }
    - { name: lemon juice, amount: 150, unit: ml }
    - { name: water, amount: 780, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
    - { name: thyme, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Warm a quarter of the water to about 50°C (120°F) and stir the honey into it, rinsing the measuring cup with it too.
    - Add the lemon juice and then the remaining water, cold.
    - Pour over ice and garnish each glass with lemon and thyme.
  servingTip: Drink it with warm cornbread or buttered biscuits.
  info: Honey makes a rounder, longer-tasting lemonade than sugar, but it seizes into a lump if it meets ice before it has dissolved. Never give honey to a baby under one year old.
  illustrationSpec:
    colors: ['#FDEFB0', '#F5CF5F']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel, thyme]

- id: meyer-lemonade
  name: Meyer Lemonade
  sourceId: traditional
  tags: [Citrus, Floral, Winter, Kid-friendly]
  glass: Can glass
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: Meyer lemon, amount: 600, unit: g, note: Scrubbed }
    - { name: sugar, amount: 90, unit: g }
    - { name: water, amount: 720, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Cut two paper-thin slices of Meyer lemon for each glass and layer them with the sugar in a pitcher.
    - Let them weep for 15 minutes while you juice the remaining fruit. Go gently, because the soft skins tear.
    - Add the juice and stir until the sugar has gone, then add the water.
    - Serve over ice, sharing out the slices.
  servingTip: Brighten a February brunch with it, and eat the sugared slices, rind and all.
  info: Meyer lemons have mandarin in their ancestry, which shows in their yolk-colored skin and gentle acidity. They need more juice and less sugar than ordinary lemons, so do not simply swap them into another recipe.
  illustrationSpec:
    colors: ['#FFF0A6', '#FED64F']
    texture: cloudy
    ice: cubed
    inclusions: [lemon]
    effects: [straw]

- id: whole-lemon-lemonade
  name: Whole Lemon Lemonade
  aliases: [Blender Lemonade]
  sourceId: traditional
  tags: [Citrus, Bitter, Refreshing, Summer]
  glass: Highball
  servings: 4
  prepMinutes: 8
  ingredients:
    - {
        name: lemon,
        amount: 260,
        unit: g,
        note: 'Thin-skinned and scrubbed, plus wedges to garnish',
      }
    - { name: sugar, amount: 115, unit: g }
    - { name: water, amount: 840, unit: ml, note: Very cold }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
  steps:
    - Slice the knobby ends off the lemons, quarter them and cut away the white core and every seed.
    - Blend with the sugar, water and a pinch of salt for 20 seconds, until the peel is chopped as small as rice but not puréed.
    - Strain right away, pressing only lightly.
    - Pour over ice while the froth lasts, and add the wedges.
  servingTip: Make it when lunch is already on the table, as it grows more bitter with every half hour.
  info: Blending whips the oil from the peel into the water, so a few lemons give an intense, almost creamy drink with no squeezing. If the pith is thicker than a pencil, peel half of the fruit first.
  illustrationSpec:
    colors: ['#FFFBD6', '#FAEE92']
    texture: creamy
    ice: cubed
    topping: foam
    garnishes: [lemon-wedge]

- id: old-fashioned-peel-lemonade
  name: Old-Fashioned Peel Lemonade
  aliases: [Oleo Saccharum Lemonade]
  sourceId: traditional
  tags: [Classic, Citrus, Make ahead, Kid-friendly]
  glass: Pitcher
  servings: 8
  prepMinutes: 200
  ingredients:
    - { name: lemon, amount: 700, unit: g, note: Unwaxed or well scrubbed }
    - { name: sugar, amount: 225, unit: g }
    - { name: water, amount: 1560, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 3, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Take the yellow peel off the lemons with a vegetable peeler, leaving the white behind. Keep the bald fruit in the refrigerator.
    - Pound the peels into the sugar for 1 minute, cover and leave for 3 hours, until the sugar is wet and bright yellow.
    - Juice the lemons into the bowl and stir until it is a syrup.
    - Strain into a pitcher, then pour the water through the peels to wash off what clings.
    - Serve over ice, with the mint and a curl of the spent peel.
  servingTip: Start it in the morning for an afternoon picnic with cold fried chicken.
  info: Sugar pulls the fragrant oil out of citrus peel, a trick that punch makers call oleo saccharum. The drink tastes far more of lemon without being any more sour.
  illustrationSpec:
    colors: ['#FFF6B8', '#FCE25E']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-twist, mint]

- id: grilled-lemonade
  name: Grilled Lemonade
  aliases: [Charred Lemonade]
  sourceId: traditional
  tags: [Smoky, Citrus, Summer]
  glass: Jar
  servings: 6
  prepMinutes: 30
  ingredients:
    - { name: lemon, amount: 600, unit: g, note: 'Halved, plus slices to garnish' }
    - { name: sugar, amount: 180, unit: g }
    - { name: water, amount: 1140, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: rosemary, amount: 6, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Scrub the grill grate clean and heat it to about 230°C (450°F). Press the cut face of each lemon into the sugar.
    - Grill the halves face down for 4 minutes, until deep brown but not black. Give the slices 1 minute a side.
    - Cool for 10 minutes, as the caramel stays hot, then squeeze through a strainer onto the rest of the sugar.
    - Stir until the warm juice has dissolved it and add the water.
    - Pour over ice and garnish with the grilled slices and rosemary.
  servingTip: Do the lemons before the meat goes on, and drink it with the ribs or brisket.
  info: Fire rounds off the acidity and adds a taste of burnt sugar and marmalade. A dry cast-iron skillet gives you the caramel, if not the smoke.
  illustrationSpec:
    colors: ['#F6E2A2', '#DDB256']
    texture: cloudy
    ice: cubed
    garnishes: [rosemary]
    inclusions: [lemon]
    effects: [straw]

- id: buttermilk-lemonade
  name: Buttermilk Lemonade
  sourceId: traditional
  tags: [Creamy, Sour, Citrus, Summer]
  glass: Tumbler
  servings: 2
  prepMinutes: 6
  ingredients:
    - { name: buttermilk, amount: 360, unit: ml, note: 'Cultured, cold' }
    - { name: lemon, amount: 85, unit: g, note: Plus twists to garnish }
    - { name: sugar, amount: 50, unit: g }
    - { name: water, amount: 90, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: 'Grated, to garnish', isOptional: true }
  steps:
    - Grate half of the lemon zest onto the sugar, squeeze in all of the juice and stir in the water until dissolved.
    - Pour this syrup into the cold buttermilk in a thin stream, whisking until it is frothy.
    - Serve over a few ice cubes with a trace of nutmeg and a twist.
  servingTip: Have it mid-afternoon with gingersnaps or a bowl of blueberries.
  info: This turns up in American cookbooks of the early 1900s and tastes like drinkable lemon cheesecake. Buttermilk is already soured, so the juice does not curdle it as it would fresh milk.
  illustrationSpec:
    colors: ['#FFFDF0', '#FBF2C6']
    texture: creamy
    ice: cubed
    dusting: nutmeg
    garnishes: [lemon-twist]

- id: state-fair-lemon-shake-up
  name: State Fair Lemon Shake-Up
  aliases: [Lemon Shake-Up, Carnival Lemonade]
  sourceId: traditional
  tags: [Classic, Citrus, Sweet, Summer, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: lemon, amount: 110, unit: g, note: Scrubbed and quartered }
    - { name: sugar, amount: 40, unit: g }
    - { name: water, amount: 240, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Squeeze the lemon quarters into a sturdy pint glass and toss the rinds in after them.
    - Add the sugar and smash it into the rinds for 15 seconds.
    - Add ice and the water, cap the glass with a shaker tin or a large cup, and shake for 20 seconds.
    - Uncap it and add a straw. Nothing gets strained.
  servingTip: It is designed to be carried in one hand with a corn dog in the other.
  info: Stands at Midwestern fairs make each one to order, and in Illinois and Indiana it is as expected as the Ferris wheel. A little crunchy sugar at the bottom is part of the experience.
  illustrationSpec:
    colors: ['#FDFAE0', '#F9EC9C']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wedge]
    inclusions: [lemon]
    effects: [straw]

- id: sugar-free-lemonade
  name: Sugar-Free Lemonade
  aliases: [Stevia Lemonade]
  sourceId: original
  tags: [Citrus, Sour, Refreshing]
  glass: Highball
  servings: 4
  prepMinutes: 18
  ingredients:
    - { name: lemon, amount: 240, unit: g, note: 'Scrubbed, plus slices to garnish' }
    - { name: stevia, amount: 0.5, unit: tsp, note: Liquid }
    - { name: water, amount: 900, unit: ml, note: Cold }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Finely grate the zest from half of the lemons, then squeeze them all over it. Let it infuse for 10 minutes.
    - Strain the juice into the water and add a small pinch of salt.
    - Stir in half of the stevia, then go on drop by drop, stopping while it still tastes slightly tart.
    - Pour over ice and add the lemon slices and mint.
  servingTip: Keep a bottle on your desk as a change from plain water.
  info: Stevia turns bitter when it is asked to cover a lot of acid, so this uses less juice and gets its flavor from the zest. There is no added sugar, only the small amount in the lemons themselves.
  illustrationSpec:
    colors: ['#FDFCE8', '#F6F2B9']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [lemon]
    effects: [straw]

- id: maple-lemonade
  name: Maple Lemonade
  sourceId: traditional
  tags: [Citrus, Sweet, Fall, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: maple syrup, amount: 30, unit: ml, note: Dark }
    - { name: lemon juice, amount: 37.5, unit: ml }
    - { name: water, amount: 210, unit: ml, note: Cold }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Measure the maple syrup into a jar, then use the same measure for the lemon juice so that it rinses out the last of the syrup.
    - Add the water and a few grains of salt, screw on the lid and shake for 5 seconds.
    - Fill up with ice and add the lemon wedge.
  servingTip: Try it with a cheddar and apple sandwich on the last warm day of the year.
  info: A regular at Vermont farmers' markets, and the quickest way to a single glass because the sweetener is already liquid. The golden grades disappear behind lemon, so choose one labeled dark or robust.
  illustrationSpec:
    colors: ['#F5DDA2', '#DCA753']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wedge]
    effects: [straw]

- id: lemon-barley-water
  name: Lemon Barley Water
  sourceId: traditional
  tags: [Classic, Citrus, Regional, Make ahead, Kid-friendly]
  glass: Tumbler
  servings: 5
  prepMinutes: 175
  ingredients:
    - { name: pearl barley, amount: 100, unit: g }
    - { name: lemon, amount: 260, unit: g, note: 'Scrubbed, plus slices to garnish' }
    - { name: sugar, amount: 80, unit: g }
    - { name: water, amount: 1440, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Rinse the barley in a sieve until the water is no longer milky.
    - Simmer it in the measured water, covered, for 25 minutes. Meanwhile, pare the zest from the lemons and juice them.
    - Strain the hot liquid over the zest and sugar, stir and leave to cool for 40 minutes.
    - Lift out the zest, add the juice and refrigerate for 90 minutes.
    - Stir before pouring over ice, and add the lemon slices.
  servingTip: Drink it between sets of tennis, and put the cooked barley in a salad.
  info: Once a Victorian sickroom drink, this became the taste of Wimbledon in the 1930s. The barley adds little flavor, but its starch gives a silky weight that softens the lemon and lets you use less sugar.
  illustrationSpec:
    colors: ['#FAF5DD', '#EEE1AC']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]

- id: vanilla-bean-lemonade
  name: Vanilla Bean Lemonade
  sourceId: original
  tags: [Citrus, Sweet, Make ahead, Kid-friendly]
  glass: Collins
  servings: 6
  prepMinutes: 45
  ingredients:
    - { name: vanilla bean, amount: 1, unit: piece }
    - { name: lemon juice, amount: 225, unit: ml, note: Strained }
    - { name: sugar, amount: 150, unit: g }
    - { name: hot water, amount: 180, unit: ml }
    - { name: water, amount: 1020, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 6, unit: piece, note: 'Twists, to garnish', isOptional: true }
  steps:
    - Split the vanilla bean, scrape out the seeds and rub them into the sugar with your fingertips to break up the clumps.
    - Stir in the hot water, add the empty pod and steep for 30 minutes.
    - Combine with the lemon juice and cold water, leaving the pod in the pitcher.
    - Stir the specks up from the bottom, pour over ice and finish with the lemon twists.
  servingTip: Bring it out with strawberry shortcake or a slice of pound cake.
  info: Vanilla makes lemon taste like pie filling and seems to add sweetness, so the sugar is cut back a little. The flavor is fuller on the second day.
  illustrationSpec:
    colors: ['#FDF6D8', '#F5E3A0']
    texture: speckled
    ice: cubed
    garnishes: [lemon-twist]
    effects: [straw]

- id: orangeade
  name: Orangeade
  sourceId: traditional
  tags: [Classic, Citrus, Fruity, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: orange juice, amount: 150, unit: ml, note: Freshly squeezed }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: water, amount: 90, unit: ml, note: Cold }
    - { name: crushed ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pick any seeds out of the orange juice, but keep the pulp.
    - Add the lemon juice, simple syrup and water, and toss it between two cups a few times to mix.
    - Pour into a glass heaped with crushed ice and add the orange slice.
  servingTip: The lunch counter pairing is a grilled pimento cheese or egg salad sandwich.
  info: Old drugstore soda fountains in North Carolina still squeeze these to order. Oranges alone taste flat once they are diluted, and the lemon restores their edge.
  illustrationSpec:
    colors: ['#FFD98A', '#FDAE3C']
    texture: cloudy
    ice: crushed
    garnishes: [orange-wheel]
    effects: [straw]

- id: lemon-squash
  name: Lemon Squash
  aliases: [Lemon Cordial]
  sourceId: traditional
  tags: [Make ahead, Citrus, Regional, Kid-friendly]
  glass: Highball
  servings: 16
  prepMinutes: 85
  ingredients:
    - { name: lemon, amount: 600, unit: g, note: 'Unwaxed, plus slices to garnish' }
    - { name: sugar, amount: 400, unit: g }
    - { name: citric acid, amount: 2, unit: tsp, note: Food grade }
    - { name: water, amount: 270, unit: ml, note: For the concentrate }
    - { name: water, amount: 3200, unit: ml, note: 'Cold, to serve' }
    - { name: ice, unit: to_taste }
  steps:
    - Grate the lemon zest into a steel pan, add the sugar and the water for the concentrate, and simmer for 4 minutes.
    - Squeeze the lemons and add the juice with the citric acid. Heat to 85°C (185°F), short of a boil.
    - Strain into a warm bottle that you have scalded, cap it and cool for 60 minutes.
    - To drink, dilute one part with four of cold water and add ice and a lemon slice.
  servingTip: Keep the bottle in the refrigerator door, where children can mix their own after school.
  info: In Britain, India and much of the Commonwealth, squash is a fruit concentrate to be watered down by the glass. Citric acid keeps it sharp at that dilution. Refrigerated, it lasts for three weeks.
  illustrationSpec:
    colors: ['#FEF8C2', '#F9E76F']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]

- id: egg-lemonade
  name: Egg Lemonade
  sourceId: traditional
  tags: [Classic, Creamy, Citrus, Brunch]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: egg, amount: 50, unit: g }
    - { name: lemon juice, amount: 37.5, unit: ml }
    - { name: superfine sugar, amount: 2, unit: tbsp }
    - { name: water, amount: 120, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: 'Grated, to garnish', isOptional: true }
  steps:
    - Dissolve the sugar in the lemon juice and water in a shaker.
    - Crack the egg into a cup to check for shell, add it and shake for 15 seconds to break it up.
    - Add ice and shake vigorously for 30 seconds more.
    - Strain finely into a cold glass and grate nutmeg over the foam.
  servingTip: Drink it through a straw as soon as it is poured, in place of a light breakfast.
  info: Soda fountains of the 1890s did a brisk trade in egg drinks, and this one tastes like a thin lemon meringue pie. Lemon juice does not make raw egg safe, so choose a pasteurized one, above all in pregnancy or for the very young or old.
  illustrationSpec:
    colors: ['#FFF4BE', '#FCE284']
    texture: creamy
    topping: foam
    dusting: nutmeg
    effects: [straw]
