- id: matcha-latte
  name: Matcha Latte
  aliases: [Green Tea Latte]
  sourceId: traditional
  tags: [Latte, Green, Hot, Modern classic]
  glass: Coffee cup
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: matcha, amount: 1.5, unit: tsp }
    - { name: milk, amount: 200, unit: ml }
    - { name: hot water, amount: 45, unit: ml }
    - { name: honey, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Push the matcha through a tea strainer into a wide cup.
    - Add the hot water at 80°C (175°F) and whisk for 20 seconds, until no dark specks remain, then mix in the honey.
    - Heat and froth the milk to 60°C (140°F).
    - Pour it into the middle of the tea, coming in close at the end to leave a white pattern on the green.
  servingTip: Swirl the cup between sips, because matcha is suspended and not dissolved, and it sinks.
  info: A mid-priced matcha sold for lattes stands up to milk better than the most delicate grades. Go by color, which should be vivid green; olive or khaki powder will taste stale and bitter.
  illustrationSpec:
    colors: ['#B4CF7C', '#8DB452']
    texture: creamy
    glaze: ivory-and-teal
    topping: latte-art
    effects: [steam]

- id: iced-matcha-latte
  name: Iced Matcha Latte
  sourceId: traditional
  tags: [Latte, Iced, Green, Summer]
  glass: Can glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: matcha, amount: 2, unit: tsp }
    - { name: milk, amount: 180, unit: ml, note: Cold }
    - { name: water, amount: 60, unit: ml, note: At room temperature }
    - { name: simple syrup, amount: 15, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Put the water in a small jar, sift the matcha on top and screw on the lid.
    - Shake for 20 seconds, then check the bottom of the jar for clumps.
    - Sweeten the milk with the simple syrup in a glass and add ice to the top.
    - Pour the matcha over the cubes and let it drift down through the white.
  servingTip: Stir before the first sip, and have it with a butter mochi or a slice of pound cake.
  info: A jar does the work of a bamboo whisk here. Mix it only when you are ready to drink, since wet matcha browns and loses its fresh taste within the hour.
  illustrationSpec:
    colors: ['#6FA23A', '#B5D184', '#F6F4E6']
    texture: creamy
    ice: cubed
    effects: [straw]

- id: usucha
  name: Usucha
  aliases: [Matcha Tea, Thin Matcha]
  sourceId: traditional
  tags: [Green, Classic, Regional, Hot]
  glass: Tea bowl
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: matcha, amount: 1, unit: tsp, note: Ceremonial quality }
    - { name: hot water, amount: 70, unit: ml, note: Plus more for warming }
  steps:
    - Soak the tines of a bamboo whisk in a bowl of hot water for 1 minute to make them supple. Empty the bowl and wipe it dry.
    - Sift in the matcha and add the measured water at 80°C (175°F).
    - Whisk back and forth from the wrist, fast and without scraping the bottom, for 15 seconds.
    - Slow down, skim the surface to break any large bubbles, and lift the whisk from the center.
  servingTip: Eat a small sweet first, then take the bowl in both hands and finish it in three or four sips.
  info: Usucha, or thin tea, is the frothy bowl that most people mean by matcha. Stirring in circles will not raise a foam; the whisk has to travel in straight lines.
  illustrationSpec:
    colors: ['#86B440', '#588C26']
    texture: cloudy
    topping: foam
    toppingColor: '#A9CC62'
    effects: [steam]

- id: koicha
  name: Koicha
  aliases: [Thick Matcha]
  sourceId: traditional
  tags: [Green, Regional, Savory, Hot]
  glass: Tea bowl
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: matcha, amount: 2, unit: tsp, note: A grade sold for koicha }
    - { name: hot water, amount: 35, unit: ml }
  steps:
    - Sift the matcha into a warm, perfectly dry tea bowl.
    - Pour in two thirds of the hot water, at 80°C (175°F), and knead it into the powder with slow strokes of a bamboo whisk.
    - When the paste is glossy, add the rest and work it for 30 seconds more. It should flow like melted chocolate, with no bubbles.
  servingTip: Precede it with a fresh bean paste sweet, and whisk what clings to the bowl with more water for a thin tea afterward.
  info: Thick tea is the solemn center of a formal Japanese tea gathering. At this strength only the best matcha tastes sweet and deep, and an ordinary one is undrinkable. It can be hard on an empty stomach.
  illustrationSpec:
    colors: ['#4F8A24', '#2F6116']
    texture: creamy
    effects: [steam]

- id: strawberry-matcha-latte
  name: Strawberry Matcha Latte
  sourceId: traditional
  tags: [Latte, Iced, Berry, Green, Summer]
  glass: Can glass
  servings: 1
  prepMinutes: 15
  ingredients:
    - { name: matcha, amount: 1.5, unit: tsp, note: Sifted }
    - { name: strawberries, amount: 90, unit: g, note: 'Hulled, plus one to garnish' }
    - { name: milk, amount: 150, unit: ml, note: Cold }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: hot water, amount: 45, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Mash the strawberries and sugar with a fork and leave for 10 minutes, until they swim in syrup.
    - Whisk the matcha with the hot water at 75°C (165°F) until smooth.
    - Spoon the berries into a glass, fill it with ice and pour the milk slowly onto the cubes.
    - Add the matcha just as gently to make the third stripe, and put a strawberry on the rim.
  servingTip: Use a straw wide enough for the fruit, and mix the layers once everyone has seen them.
  info: Sweet-tart berries do for matcha what they do for dark chocolate. Out of season, thawed frozen strawberries have more flavor than fresh and mash more easily.
  illustrationSpec:
    colors: ['#7FAE45', '#FAF3EA', '#E24A5A']
    isLayered: true
    texture: creamy
    ice: cubed
    garnishes: [strawberry]
    effects: [straw]

- id: coconut-matcha-cloud
  name: Coconut Matcha Cloud
  sourceId: traditional
  tags: [Iced, Green, Tropical, Refreshing]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: matcha, amount: 1.5, unit: tsp, note: Sifted }
    - { name: coconut water, amount: 210, unit: ml, note: Chilled }
    - { name: heavy cream, amount: 50, unit: ml, note: Cold }
    - { name: sugar, amount: 1.5, unit: tsp }
    - { name: ice, unit: to_taste }
  steps:
    - Stir the matcha and sugar with a spoonful of the coconut water to make a lump-free paste.
    - Add the cream and froth for about 25 seconds, until it is billowy but still runs off the spoon.
    - Pour the rest of the coconut water over ice.
    - Tip the green cream onto it, keeping the cup close to the surface.
  servingTip: Drink from the edge of the glass at first, so that the clear, cold coconut water slips out from under the cloud.
  info: With so little dairy it quenches thirst in a way that a latte cannot. Chilled coconut cream will do in place of the heavy cream, though it makes a flatter cloud.
  illustrationSpec:
    colors: ['#9CC45E', '#F1F4E2', '#F6F6EA']
    isLayered: true
    texture: cloudy
    ice: cubed
    topping: cream
    toppingColor: '#A8CC6C'

- id: hojicha-latte
  name: Hojicha Latte
  sourceId: traditional
  tags: [Latte, Nutty, Hot, Fall]
  glass: Coffee cup
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: hojicha powder, amount: 2, unit: tsp }
    - { name: milk, amount: 200, unit: ml }
    - { name: brown sugar, amount: 1.5, unit: tsp }
    - { name: hot water, amount: 45, unit: ml }
  steps:
    - Rub the hojicha powder and brown sugar together in a cup, so that the crystals break up any lumps.
    - Whisk in the hot water at 90°C (195°F), until it looks like thin chocolate sauce.
    - Warm the milk to 65°C (150°F), froth it for 15 seconds and pour it in.
  servingTip: Anything made with chestnuts or black sesame tastes good beside it.
  info: Of all the tea lattes this is the nearest to coffee, with flavors of toast and cocoa but no sourness. If you have only leaf hojicha, simmer a heaped spoonful in the milk for a few minutes and strain.
  illustrationSpec:
    colors: ['#C4A17C', '#A07750']
    texture: creamy
    topping: latte-art
    effects: [steam]

- id: london-fog
  name: London Fog
  aliases: [Earl Grey Latte]
  sourceId: traditional
  tags: [Latte, Floral, Hot, Modern classic]
  glass: Glass mug
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: Earl Grey tea, amount: 1, unit: tbsp }
    - { name: milk, amount: 150, unit: ml }
    - { name: vanilla syrup, amount: 15, unit: ml }
    - { name: hot water, amount: 150, unit: ml, note: Just off the boil }
    - { name: dried lavender, unit: to_taste, note: Plus a sprig to garnish, isOptional: true }
  steps:
    - Steep the Earl Grey and a small pinch of lavender in the hot water, covered, for 4 minutes.
    - Meanwhile, heat the milk to 65°C (150°F) and whip it into a deep, soft foam.
    - Strain the tea into a mug and stir in the vanilla syrup.
    - Pour in the milk, spoon the fog of foam over the top and lay the lavender sprig on it.
  servingTip: Save it for a wet afternoon, a book and a piece of shortbread.
  info: It is usually traced to Vancouver, not London. Bergamot and vanilla together taste a little like orange cream, but only if the tea is brewed at double strength with more leaves, since more time just makes it bitter.
  illustrationSpec:
    colors: ['#E2C9A8', '#C7A078']
    texture: creamy
    topping: foam
    garnishes: [lavender]
    effects: [steam]

- id: rooibos-latte
  name: Rooibos Latte
  aliases: [Red Latte, Red Cappuccino]
  sourceId: traditional
  tags: [Latte, Hot, Bedtime, Herbal]
  glass: Coffee cup
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: rooibos, amount: 4, unit: tsp }
    - { name: milk, amount: 150, unit: ml }
    - { name: honey, amount: 1.5, unit: tsp }
    - { name: water, amount: 140, unit: ml }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Simmer the rooibos in the water for 6 minutes, uncovered, until it is a dark brick red.
    - Pour through a paper filter into a cup, pressing the leaves lightly.
    - Froth the milk at 62°C (145°F) and add it.
    - Drizzle the honey over the foam and finish with cinnamon.
  servingTip: Dunk a buttermilk rusk in it, as you would in Cape Town.
  info: South African cafés run finely cut rooibos through the espresso machine, and a short simmer gets close to that strength. It has no caffeine, so it suits the hour when a real latte would keep you up.
  illustrationSpec:
    colors: ['#E2A676', '#C67542']
    texture: creamy
    topping: foam
    dusting: cinnamon
    effects: [steam]

- id: royal-milk-tea
  name: Royal Milk Tea
  aliases: [Japanese Milk Tea]
  sourceId: traditional
  tags: [Milk tea, Creamy, Hot, Regional]
  glass: Teacup
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: Assam tea, amount: 5, unit: tsp }
    - { name: whole milk, amount: 280, unit: ml }
    - { name: water, amount: 160, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
  steps:
    - Boil the water in a small pan, add the Assam and simmer for 1 minute, until the leaves have opened. They will not open in milk.
    - Pour in the milk and heat slowly, taking the pan off as soon as fine bubbles appear at the edge.
    - Cover and let it stand for 3 minutes.
    - Stir in the sugar and strain into warmed cups.
  servingTip: Get out the good china and serve it with strawberry shortcake or castella.
  info: The name sounds British but was coined in Japan, where this is sold everywhere from hotel lounges to vending machines. Unlike chai it has no spice and the milk never boils, so it tastes fresh and malty.
  illustrationSpec:
    colors: ['#E3C098', '#CDA06E']
    texture: creamy
    effects: [steam]

- id: chai-latte
  name: Chai Latte
  sourceId: traditional
  tags: [Latte, Spiced, Hot, Fall]
  glass: Mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: chai concentrate, amount: 135, unit: ml }
    - { name: milk, amount: 165, unit: ml }
    - { name: vanilla extract, amount: 0.25, unit: tsp, isOptional: true }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Shake the chai concentrate to lift the settled spices, heat it until steaming and pour it into a mug with the vanilla.
    - Bring the milk to 65°C (150°F) separately and froth it until it has risen by about a third.
    - Pour it into the chai, then add a dusting of ground cinnamon and the cinnamon stick.
  servingTip: A slice of pumpkin bread or apple cake picks up the same spices.
  info: This is the Western café cousin of masala chai, sweeter and foamier, with cinnamon in front and the tea well behind. If a bottled concentrate tastes flat, a grind of black pepper revives it.
  illustrationSpec:
    colors: ['#DCB284', '#BF8A54']
    texture: creamy
    topping: foam
    dusting: cinnamon
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: iced-chai-latte
  name: Iced Chai Latte
  sourceId: traditional
  tags: [Latte, Iced, Spiced]
  glass: Can glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: chai concentrate, amount: 150, unit: ml, note: Chilled }
    - { name: milk, amount: 120, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: For dusting, isOptional: true }
    - { name: star anise, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour the chai concentrate and milk into a shaker or jar with a few cubes of ice.
    - Shake for 10 seconds, until there is a light froth.
    - Empty it into a glass, add more ice to fill and top with a scrape of nutmeg and the star anise.
  servingTip: It travels well in an insulated cup, with a gingersnap for the road.
  info: Cold mutes spice, so the iced version needs more concentrate than milk, the reverse of the hot one. Oat milk is an especially good swap here.
  illustrationSpec:
    colors: ['#EBD2B0', '#BC8148']
    texture: creamy
    ice: cubed
    dusting: nutmeg
    garnishes: [star-anise]
    effects: [straw]

- id: dirty-matcha
  name: Dirty Matcha
  aliases: [Matcha Espresso Fusion]
  sourceId: traditional
  tags: [Latte, Iced, Espresso, Green]
  glass: Highball
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: matcha, amount: 1.5, unit: tsp, note: Sifted }
    - { name: espresso, amount: 30, unit: ml }
    - { name: milk, amount: 150, unit: ml, note: Cold }
    - { name: simple syrup, amount: 20, unit: ml }
    - { name: hot water, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Whisk the matcha into the hot water at 80°C (175°F), then add the simple syrup, which makes it heavy enough to stay at the bottom.
    - Pour it into a tall glass and stack ice on top.
    - Run the milk slowly down the cubes.
    - Finish with the espresso, poured over a spoon so that it floats.
  servingTip: With two sources of caffeine, it is best kept for the first half of the day.
  info: Stirred together, grassy tea and roasty coffee come out tasting like bittersweet chocolate. A single shot is the limit, as any more erases the matcha.
  illustrationSpec:
    colors: ['#7C4A24', '#F6EFE0', '#6FA33A']
    isLayered: true
    texture: creamy
    ice: cubed
    effects: [straw]

- id: lavender-cream-matcha
  name: Lavender Cream Matcha
  sourceId: traditional
  tags: [Latte, Iced, Floral, Green, Creamy]
  glass: Can glass
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: matcha, amount: 1.5, unit: tsp, note: Sifted }
    - { name: lavender syrup, amount: 15, unit: ml }
    - { name: oat milk, amount: 150, unit: ml, note: Cold }
    - { name: heavy cream, amount: 45, unit: ml, note: Cold }
    - { name: hot water, amount: 60, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: butterfly pea flowers, amount: 4, unit: piece, note: For color, isOptional: true }
  steps:
    - Soak the butterfly pea flowers in a spoonful of the hot water for 5 minutes, then squeeze their ink into the cream.
    - Whisk the matcha with the remaining water, no hotter than 80°C (175°F), and stir it into the oat milk in a glass of ice.
    - Add the lavender syrup to the cream and froth for 20 seconds, until it mounds softly.
    - Pour the cream over the green latte.
  servingTip: Serve it at a spring brunch, where the colors will do the decorating.
  info: Keeping the lavender in the cream puts it right under your nose, so very little is needed. The flowers only tint it a pale periwinkle, and it tastes the same left white.
  illustrationSpec:
    colors: ['#B2CE80', '#86B04C']
    texture: creamy
    ice: cubed
    topping: cream
    toppingColor: '#CDC6EE'
    effects: [straw]
