- id: iced-tea
  name: Iced Tea
  aliases: [Unsweetened Iced Tea]
  sourceId: traditional
  tags: [Iced, Classic, Refreshing, Make ahead, Summer]
  glass: Collins
  servings: 6
  prepMinutes: 135
  ingredients:
    - { name: black tea, amount: 18, unit: g }
    - { name: water, amount: 1500, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon wedge, amount: 6, unit: piece, note: To serve, isOptional: true }
  steps:
    - Boil half the water, pour it over the black tea and steep for 4 minutes.
    - Strain into a heatproof pitcher without pressing the leaves, and add the other half cold.
    - Cover and refrigerate for 2 hours.
    - Pour into tall glasses of ice, each with a lemon wedge.
  servingTip: Put a bottle of simple syrup on the table so that everyone can sweeten their own.
  info: Ceylon and Nilgiri teas stay clear when chilled, while Assam tends to cloud, which a splash of boiling water will fix. Keep it refrigerated and finish it within three days; brewing it in the sun invites bacteria.
  illustrationSpec:
    colors: ['#DB8834', '#A84A16']
    texture: clear
    ice: cubed
    garnishes: [lemon-wedge]
    effects: [straw]

- id: southern-sweet-tea
  name: Southern Sweet Tea
  aliases: [Sweet Tea]
  sourceId: traditional
  tags: [Iced, Sweet, Classic, Regional, Make ahead]
  glass: Jar
  servings: 8
  prepMinutes: 255
  ingredients:
    - { name: black tea, amount: 26, unit: g, note: Bags are traditional }
    - { name: sugar, amount: 180, unit: g }
    - { name: water, amount: 1900, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: baking soda, amount: 0.125, unit: tsp, isOptional: true }
    - { name: lemon, amount: 8, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Bring about half of the water to a boil, take it off the stove and add the black tea and baking soda.
    - Cover for 7 minutes, then lift out the tea and let it drip without squeezing.
    - Pour in the sugar while the tea is hot and stir until the bottom of the pan feels smooth.
    - Combine with the remaining water in a pitcher and chill for 4 hours.
    - Serve in jars packed with ice, with a lemon slice on each.
  servingTip: It belongs next to pulled pork or fried chicken, with refills offered before anyone asks.
  info: Sugar stirred into cold tea does not make sweet tea, as any Southerner will tell you. The pinch of baking soda is an old kitchen trick that darkens the brew and softens its tannin.
  illustrationSpec:
    colors: ['#C66A24', '#83330F']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]

- id: peach-iced-tea
  name: Peach Iced Tea
  sourceId: traditional
  tags: [Iced, Fruity, Summer, Make ahead]
  glass: Tumbler
  servings: 5
  prepMinutes: 175
  ingredients:
    - { name: black tea, amount: 12, unit: g }
    - { name: peach, amount: 400, unit: g, note: 'Very ripe, sliced with the skin on' }
    - { name: sugar, amount: 90, unit: g }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: water, amount: 1150, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 5, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Save a few peach slices for the glasses. Simmer the others with the sugar and a quarter of the water for 10 minutes.
    - Mash the fruit, cover the pan and leave it for 20 minutes.
    - Boil the remaining water, steep the black tea in it for 4 minutes and strain into a pitcher.
    - Let the peach syrup drip in through a sieve, add the lemon juice and chill for 2 hours.
    - Serve over ice with the saved slices and the mint.
  servingTip: Spoon the sweet pulp left in the sieve over yogurt the next morning.
  info: Bruised, overripe peaches make the best syrup, and their skins give it a blush. Frozen slices are a better choice than hard fresh fruit.
  illustrationSpec:
    colors: ['#F4A94E', '#D66E24']
    texture: clear
    ice: cubed
    garnishes: [peach, mint]
    inclusions: [peach]
    effects: [straw]

- id: raspberry-iced-tea
  name: Raspberry Iced Tea
  sourceId: traditional
  tags: [Iced, Berry, Summer, Make ahead]
  glass: Pitcher
  servings: 6
  prepMinutes: 140
  ingredients:
    - { name: black tea, amount: 12, unit: g }
    - { name: raspberries, amount: 280, unit: g, note: Fresh or frozen }
    - { name: sugar, amount: 100, unit: g }
    - { name: water, amount: 1400, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 3, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Keep back a handful of the raspberries and simmer the rest with the sugar and half the water for 3 minutes, until they fall apart.
    - Turn off the heat, stir the black tea into the red liquid and steep for 4 minutes.
    - Strain through a fine sieve, tapping it and not pressing, so that the tea stays clear.
    - Add the remaining water and refrigerate for 2 hours.
    - Fill the pitcher with ice, the whole berries and the mint.
  servingTip: Take it on a picnic with chicken salad sandwiches, using frozen berries in place of some of the ice.
  info: Raspberries are tart enough that no lemon is needed. The tea is brewed on the light side on purpose, because tannin and berry acid together can make your mouth pucker.
  illustrationSpec:
    colors: ['#DE5248', '#A3222C']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [raspberry]

- id: cold-brew-green-tea
  name: Cold Brew Green Tea
  aliases: [Mizudashi, Iced Green Tea]
  sourceId: traditional
  tags: [Iced, Green, Leaf tea, Make ahead, Refreshing]
  glass: Tumbler
  servings: 4
  prepMinutes: 245
  ingredients:
    - { name: green tea, amount: 14, unit: g, note: Sencha if possible }
    - { name: water, amount: 1000, unit: ml, note: 'Cold, filtered' }
    - { name: ice, unit: to_taste }
  steps:
    - Put the green tea loose in a clean bottle and fill it with the water.
    - Refrigerate for 4 hours, until the leaves have opened and sunk.
    - Turn the bottle over twice, since the flavor collects at the bottom.
    - Strain into glasses over a cube or two of ice.
  servingTip: Pour it with chilled noodles or sushi, and finish the bottle within a day.
  info: Cold water extracts the sweet, savory side of green tea and very little of the bitterness, so it is almost impossible to overbrew. It also stays a brighter green than tea that has been heated and cooled.
  illustrationSpec:
    colors: ['#DDEBA0', '#AFCF62']
    texture: clear
    ice: cubed

- id: hong-kong-iced-lemon-tea
  name: Hong Kong Iced Lemon Tea
  aliases: [Dong Ling Cha]
  sourceId: traditional
  tags: [Iced, Citrus, Regional, Refreshing]
  glass: Tumbler
  servings: 1
  prepMinutes: 28
  ingredients:
    - { name: Ceylon tea, amount: 4, unit: tsp }
    - { name: lemon, amount: 4, unit: slice, note: 'Thick, seeded' }
    - { name: simple syrup, amount: 30, unit: ml }
    - { name: hot water, amount: 230, unit: ml, note: Boiling }
    - { name: ice, unit: to_taste }
  steps:
    - Steep the Ceylon tea in the hot water for 6 minutes, until it is frankly too strong. Strain and cool for 20 minutes.
    - Stir in the simple syrup and pour into a sturdy glass of ice.
    - Push the lemon slices to the bottom with a long spoon and jab at their flesh until the tea is as sour as you want it.
  servingTip: Leave the spoon in the glass, because doing your own jabbing is half the point; a pork chop bun goes well.
  info: Hong Kong diners use a stack of slices where others would use juice, and the oil from the peel is what makes the difference. Aim for the pulp, as crushed pith turns the glass bitter.
  illustrationSpec:
    colors: ['#D67C28', '#9A4012']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [lemon]
    effects: [straw]

- id: cha-manao
  name: Cha Manao
  aliases: [Thai Lime Tea]
  sourceId: traditional
  tags: [Iced, Citrus, Regional, Sour, Plant-based]
  glass: Collins
  servings: 1
  prepMinutes: 18
  ingredients:
    - { name: Thai tea mix, amount: 4, unit: tsp }
    - { name: lime juice, amount: 25, unit: ml }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: hot water, amount: 190, unit: ml, note: Boiling }
    - { name: crushed ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Soak the Thai tea mix in the hot water for 3 minutes and pour it through a cloth or paper filter onto the sugar.
    - Stir, then wait 10 minutes before adding the lime juice, which loses its freshness in hot tea.
    - Heap a tall glass with crushed ice, pour the tea through it and add the lime slice.
  servingTip: Drink it with grilled pork skewers and sticky rice.
  info: It starts from the same orange leaves as Thai iced tea, with lime in place of the milk, and is the better thirst quencher of the two. Sweet and sour should both be loud.
  illustrationSpec:
    colors: ['#F08E2A', '#C64E12']
    texture: clear
    ice: crushed
    garnishes: [lime-wheel]
    effects: [straw]

- id: tra-dao-cam-sa
  name: Trà Đào Cam Sả
  aliases: [Peach Orange Lemongrass Tea]
  sourceId: traditional
  tags: [Iced, Fruity, Regional, Citrus]
  glass: Jar
  servings: 2
  prepMinutes: 32
  ingredients:
    - { name: canned peaches, amount: 160, unit: g, note: 'Sliced, with some of their syrup' }
    - { name: orange juice, amount: 100, unit: ml }
    - { name: lemongrass, amount: 60, unit: g }
    - { name: black tea, amount: 1, unit: tbsp }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: water, amount: 420, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Cut off the lemongrass tops to use as stirrers. Smash the thick ends and simmer them in the water for 6 minutes.
    - Add the black tea off the heat, steep for 4 minutes and strain. Stir in the sugar and cool for 15 minutes.
    - Shake with the orange juice, ice and a few spoonfuls of syrup from the peaches, until foamy.
    - Pour into jars, pile the peaches on top and add the orange slices and the stirrers.
  servingTip: Provide a small fork, since the cold peach slices are eaten as you go.
  info: The name simply lists tea, peach, orange and lemongrass, and it is on nearly every café menu in Vietnam. Canned fruit is correct here, for its firm bite and its syrup.
  illustrationSpec:
    colors: ['#F8B445', '#E67E20']
    texture: cloudy
    ice: cubed
    garnishes: [lemongrass, orange-wheel]
    inclusions: [peach]

- id: tra-tac
  name: Trà Tắc
  aliases: [Kumquat Iced Tea, Trà Quất]
  sourceId: traditional
  tags: [Iced, Citrus, Regional, Refreshing]
  glass: Pint
  servings: 1
  prepMinutes: 22
  ingredients:
    - { name: calamansi, amount: 60, unit: g, note: Or sour kumquats }
    - { name: jasmine tea, amount: 1, unit: tbsp }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: hot water, amount: 230, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Brew the jasmine tea in the hot water at 85°C (185°F) for 5 minutes, strain, add the sugar and cool for 15 minutes.
    - Slice one calamansi thinly. Halve the others and squeeze them lightly through a strainer, as the seeds and a wrung peel are bitter.
    - Stir the juice into the tea.
    - Pour into a big glass of ice and drop in the slices.
  servingTip: On a Saigon sidewalk it comes with a bag of spicy rice paper salad.
  info: Tắc is usually translated as kumquat, but it is the small, green, juicy fruit also known as calamansi. Oval kumquats have little juice, so muddle them whole and add a squeeze of lime.
  illustrationSpec:
    colors: ['#F6D75E', '#E5AE2E']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    inclusions: [lime]
    effects: [straw]

- id: rooibos-iced-tea
  name: Rooibos Iced Tea
  sourceId: traditional
  tags: [Iced, Herbal, Fruity, Kid-friendly, Make ahead]
  glass: Pitcher
  servings: 6
  prepMinutes: 200
  ingredients:
    - { name: rooibos, amount: 16, unit: g }
    - { name: apple juice, amount: 720, unit: ml }
    - { name: orange, amount: 6, unit: slice }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: hot water, amount: 720, unit: ml, note: Boiling }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 3, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Pour the hot water over the rooibos and forget about it for 15 minutes.
    - Strain finely into a pitcher, add the apple juice and lemon juice, and chill for 3 hours.
    - Shortly before serving, add the orange slices, the mint and enough ice to fill the pitcher.
  servingTip: Set it out at a barbecue as the one pitcher that children and adults can share.
  info: South Africans often sweeten cold rooibos with fruit juice and no sugar. It has no caffeine and so little tannin that it neither clouds nor turns bitter overnight.
  illustrationSpec:
    colors: ['#E8853A', '#B8401A']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [orange]

- id: mugicha
  name: Mugicha
  aliases: [Barley Tea, Boricha]
  sourceId: traditional
  tags: [Iced, Nutty, Regional, Summer, Kid-friendly]
  glass: Tumbler
  servings: 6
  prepMinutes: 175
  ingredients:
    - { name: roasted barley, amount: 50, unit: g }
    - { name: water, amount: 1500, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Bring the water to a boil, add the roasted barley and simmer for 5 minutes.
    - Turn off the heat and steep for 20 minutes, then strain before the grains make it starchy.
    - Stand the pot in a sink of cold water for 15 minutes, then refrigerate for 2 hours.
    - Pour over ice, unsweetened.
  servingTip: Drink it like water through the hottest weeks, with a slice of cold watermelon.
  info: A pitcher of this toasty, caffeine-free brew sits in most Japanese refrigerators all summer, and Koreans also drink it hot. It spoils faster than leaf tea, so finish it in two days. Barley contains gluten.
  illustrationSpec:
    colors: ['#D29A4A', '#9E5F22']
    texture: clear
    ice: cubed

- id: terere
  name: Tereré
  sourceId: traditional
  tags: [Iced, Regional, Refreshing, Bitter, Summer]
  glass: Gourd
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: yerba mate, amount: 50, unit: g, note: Coarse cut }
    - { name: mint, amount: 10, unit: g }
    - { name: water, amount: 1000, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon verbena, amount: 3, unit: g, note: Fresh, isOptional: true }
  steps:
    - Bruise the mint and lemon verbena in a mortar and put them in a pitcher with the water and a great deal of ice.
    - Fill a horn cup or metal tumbler two-thirds full of yerba mate and tilt it so that the leaves bank up on one side.
    - Wet the low side, wait 2 minutes for the leaves to swell, and push in a bombilla, the filter straw.
    - Pour in enough of the herb water for a few sips, drink it dry and refill until the pitcher is empty.
  servingTip: Sit in the shade and pass the one cup back and forth, with the same person always pouring.
  info: Paraguay's national drink is mate made ice cold, with fresh herbs called yuyos pounded to order at the market. It is gentler than the hot kind, but a whole pitcher still adds up to a lot of caffeine.
  illustrationSpec:
    colors: ['#B4C262', '#7F9638']
    texture: speckled
    garnishes: [mint]
    effects: [straw]

- id: mate-gelado
  name: Mate Gelado
  aliases: [Mate com Limão, Brazilian Iced Mate]
  sourceId: traditional
  tags: [Iced, Regional, Citrus, Summer]
  glass: Highball
  servings: 4
  prepMinutes: 135
  ingredients:
    - { name: toasted yerba mate, amount: 20, unit: g }
    - { name: lime juice, amount: 60, unit: ml }
    - { name: sugar, amount: 70, unit: g }
    - { name: water, amount: 1000, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime wedge, amount: 4, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Boil half the water and take it off the heat before adding the toasted mate, which foams up.
    - Steep for 5 minutes, filter and stir in the sugar. Add the rest of the water, cold, and chill for 2 hours.
    - Add the lime juice just before serving.
    - Pour from a height into glasses of ice, for a bit of froth, and add a lime wedge to each.
  servingTip: The beach pairing is a bag of biscoito de polvilho, airy cassava starch rings.
  info: Vendors walk Rio's beaches with a metal drum on each shoulder, one of mate and one of limeade, and you mix them as you like. Toasting makes the leaf taste like a nutty black tea, so green mate is no substitute.
  illustrationSpec:
    colors: ['#B9722C', '#6E3612']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]
    effects: [straw]

- id: three-layer-tea
  name: Three-Layer Tea
  aliases: [Teh C Peng Special, Teh C Special]
  sourceId: traditional
  tags: [Iced, Milk tea, Regional, Sweet]
  glass: Collins
  servings: 1
  prepMinutes: 24
  ingredients:
    - { name: black tea, amount: 4, unit: tsp }
    - { name: evaporated milk, amount: 60, unit: ml, note: Cold }
    - { name: palm sugar syrup, amount: 30, unit: ml }
    - { name: hot water, amount: 170, unit: ml, note: Boiling }
    - { name: ice, unit: to_taste }
  steps:
    - Steep the black tea in the hot water for 5 minutes, strain and cool for 15 minutes. Leave it unsweetened, or it will sink.
    - Pour the palm sugar syrup into a tall glass and fill to the top with ice.
    - Trickle in the evaporated milk, which will rest on the syrup.
    - Add the tea a spoonful at a time at first, aiming at the ice, to make the top band.
  servingTip: Stir up only as much of the syrup as you want, and drink it with a bowl of Sarawak laksa.
  info: This striped tea comes from the coffee shops around Kuching, in Malaysian Borneo. There the syrup is gula apong, a nipa palm sugar with a slightly salty caramel taste.
  illustrationSpec:
    colors: ['#B85A1E', '#F6E7CA', '#4F2810']
    isLayered: true
    texture: creamy
    ice: cubed
    effects: [straw]

- id: butterfly-pea-tea
  name: Butterfly Pea Tea
  aliases: [Nam Anchan, Blue Tea]
  sourceId: traditional
  tags: [Iced, Herbal, Citrus, Regional, Kid-friendly]
  glass: Highball
  servings: 2
  prepMinutes: 35
  ingredients:
    - { name: butterfly pea flowers, amount: 2, unit: tbsp }
    - { name: pandan leaves, amount: 1, unit: piece, note: Knotted }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 480, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Simmer the pandan in the water with the sugar for 4 minutes.
    - Drop in the butterfly pea flowers, turn off the heat and wait 5 minutes, until the petals are pale and the water is ink blue.
    - Strain, cool for 20 minutes and pour into glasses of ice, with a lime slice on each.
    - At the table, add the lime juice and watch the blue turn violet.
  servingTip: Give children their lime juice in a tiny pitcher and let them work the color change themselves.
  info: The flowers supply color and almost no taste, so Thai cooks add pandan or lemongrass for flavor. Their pigment responds to acid in the same way as that of red cabbage.
  illustrationSpec:
    colors: ['#A45CD0', '#3346C2']
    texture: clear
    ice: cubed
    garnishes: [lime-wheel]
    effects: [straw]

- id: grapefruit-jasmine-tea
  name: Grapefruit Jasmine Tea
  sourceId: traditional
  tags: [Iced, Citrus, Floral, Refreshing]
  glass: Can glass
  servings: 1
  prepMinutes: 22
  ingredients:
    - { name: grapefruit, amount: 130, unit: g, note: 'Ruby flesh, plus a slice to garnish' }
    - { name: jasmine tea, amount: 2.5, unit: tsp }
    - { name: honey, amount: 4, unit: tsp }
    - { name: hot water, amount: 180, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Infuse the jasmine tea in the hot water at 80°C (175°F) for 3 minutes, strain it over the honey and stir. Cool for 15 minutes.
    - Peel every bit of membrane off the grapefruit segments, since that is where the bitterness is.
    - Crush the flesh lightly in a shaker, add the tea and ice, and shake for 10 seconds.
    - Pour it out unstrained and add the grapefruit slice.
  servingTip: A wide straw lets the little beads of pulp burst as you drink.
  info: Fresh fruit teas like this one are the mainstay of China's modern tea shops, and jasmine rounds off the citrus beautifully. Grapefruit interferes with some medicines, so use orange if your label warns against it.
  illustrationSpec:
    colors: ['#F9C98A', '#F27A62']
    texture: cloudy
    ice: cubed
    garnishes: [grapefruit-wheel]
    inclusions: [grapefruit]
    effects: [straw]

- id: sparkling-earl-grey
  name: Sparkling Earl Grey
  aliases: [Earl Grey Soda]
  sourceId: original
  tags: [Iced, Sparkling, Citrus, Aperitif]
  glass: Wine glass
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: Earl Grey tea, amount: 2, unit: tsp }
    - { name: soda water, amount: 150, unit: ml, note: Very cold }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: hot water, amount: 75, unit: ml, note: Just off the boil }
    - { name: ice, unit: to_taste }
    - { name: orange peel, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Steep the Earl Grey in the hot water for 3 minutes to make a small, dark concentrate.
    - Strain into a metal cup, since hot glass can crack in the cold, stir in the sugar and put it in the freezer for 12 minutes.
    - Pour it into a wine glass of ice with the lemon juice.
    - Add the soda water in stages, as tea raises a head like beer, and twist the orange peel over the top.
  servingTip: Hand it to a guest who is skipping the spritz, with the same olives and salted almonds.
  info: Bubbles carry the bergamot up to your nose, and the tannin gives a dry finish that most soft drinks lack. The concentrate has to be cold or the soda goes flat at once.
  illustrationSpec:
    colors: ['#F2C06A', '#D2822C']
    texture: clear
    ice: cubed
    garnishes: [orange-twist]
    effects: [bubbles]

- id: lychee-black-tea
  name: Lychee Black Tea
  aliases: [Lychee Iced Tea]
  sourceId: traditional
  tags: [Iced, Fruity, Floral, Tropical]
  glass: Collins
  servings: 1
  prepMinutes: 26
  ingredients:
    - { name: lychees, amount: 80, unit: g, note: 'Canned, with their syrup' }
    - { name: black tea, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: hot water, amount: 200, unit: ml, note: Boiling }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Let the black tea stand in the hot water for 3 minutes, then strain and cool for 20 minutes, until lukewarm.
    - Muddle half the lychees to a pulp in a tall glass with the lemon juice.
    - Add ice and the tea, then stir in syrup from the can by the spoonful until it is sweet enough.
    - Top with the whole lychees and the mint.
  servingTip: Freeze the rest of the can's fruit and use it in place of ice next time.
  info: Southern China has long scented black tea with lychee, and the iced version is a café staple in Indonesia. Pick a light tea such as Ceylon or Keemun, since a malty one hides the fruit's rosy perfume.
  illustrationSpec:
    colors: ['#EBA75C', '#C56A2C']
    texture: cloudy
    ice: cubed
    garnishes: [mint, lychee]
